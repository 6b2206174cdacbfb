import type { ServerFeature } from '../../context';
import { deliverNotificationJob, dispatchNotificationJob } from './enqueue-notification';

export const notificationsFeature: ServerFeature = {
  jobs: [dispatchNotificationJob, deliverNotificationJob],
};
