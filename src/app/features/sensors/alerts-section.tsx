import type { Reader } from '../../data/reader';
import { useStoreQuery } from '../../data/use-store-query';
import { createLazyComponent } from '../../ui/lazy-component';

const ActiveAlerts = createLazyComponent(async () => (await import('./active-alerts')).ActiveAlerts);

const countSensors = (reader: Reader) => reader.countRows('sensors');

/** Most keepers have no scale, and never load the code of alerts. */
export function AlertsSection() {
  return useStoreQuery(countSensors) ? <ActiveAlerts /> : null;
}
