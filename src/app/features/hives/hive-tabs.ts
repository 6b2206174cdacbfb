import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import { createLazyComponent } from '../../ui/lazy-component';
import { SharingPanel } from '../sharing/sharing-panel';
import { ScoreCharts } from '../visits/score-charts';
import type { HiveDetail } from './queries';

interface HiveTab {
  /** The value of the route's `tab` param. */
  name: string;
  labelKey: ParseKeys;
  /** The timeline has none: it is the screen's own list. */
  Panel?: ComponentType<{ detail: HiveDetail }>;
  isAvailable?(detail: HiveDetail): boolean;
}

export const TIMELINE_TAB: HiveTab = { name: 'timeline', labelKey: 'hives.tabs.timeline' };

export const HIVE_TABS: HiveTab[] = [
  TIMELINE_TAB,
  { name: 'charts', labelKey: 'hives.tabs.charts', Panel: ScoreCharts },
  {
    name: 'health',
    labelKey: 'health.tab',
    Panel: createLazyComponent(async () => (await import('./health-panel')).HealthPanel),
    isAvailable: ({ hasHealthRecords }) => hasHealthRecords,
  },
  {
    name: 'sensors',
    labelKey: 'sensors.tab',
    Panel: createLazyComponent(async () => (await import('../sensors/sensors-panel')).SensorsPanel),
    isAvailable: ({ hive, sensor }) => sensor !== null || hive.hasReadings,
  },
  { name: 'sharing', labelKey: 'sharing.title', Panel: SharingPanel },
];
