import type { ServerFeature } from '../context';
import { accountDeletionFeature } from './account-deletion/feature';
import { accountsFeature } from './accounts/feature';
import { exportsFeature } from './exports/feature';
import { harvestsFeature } from './harvests/feature';
import { hivesFeature } from './hives/feature';
import { importsFeature } from './imports/feature';
import { labelsFeature } from './labels/feature';
import { mediaFeature } from './media/feature';
import { notificationsFeature } from './notifications/feature';
import { registersFeature } from './registers/feature';
import { sensorsFeature } from './sensors/feature';
import { sharingFeature } from './sharing/feature';
import { statusFeature } from './status/feature';
import { syncFeature } from './sync/feature';
import { weatherFeature } from './weather/feature';

/** Write hooks run in this order. */
export const SERVER_FEATURES: ServerFeature[] = [
  statusFeature,
  accountsFeature,
  accountDeletionFeature,
  syncFeature,
  hivesFeature,
  harvestsFeature,
  sharingFeature,
  mediaFeature,
  labelsFeature,
  weatherFeature,
  notificationsFeature,
  sensorsFeature,
  importsFeature,
  exportsFeature,
  registersFeature,
];
