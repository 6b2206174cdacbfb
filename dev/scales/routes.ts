import type { ServerContext } from '../../src/server/context';
import { registerScale } from '../../src/server/features/sensors/scale-registry';
import type { Router } from '../../src/server/http/router';

export function registerScaleRoutes(router: Router, context: ServerContext): void {
  router.post('/dev/sensors', () => registerScale(context.db));
}
