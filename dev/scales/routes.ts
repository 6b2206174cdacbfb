import Joi from 'joi';
import type { ServerContext } from '../../src/server/context';
import { registerScale } from '../../src/server/features/sensors/scale-registry';
import type { Router } from '../../src/server/http/router';
import { SimulatedScale } from './simulated-scale';

export function registerScaleRoutes(router: Router, context: ServerContext): void {
  router.post('/dev/sensors', () => registerScale(context.db));

  const createScale = async () => new SimulatedScale(router, await registerScale(context.db));
  let currentScale: Promise<SimulatedScale> | undefined;

  function getScale(): Promise<SimulatedScale> {
    currentScale ??= createScale();
    return currentScale;
  }

  router.get('/dev/scale', async () => (await getScale()).registration);
  router.post('/dev/scale', async () => {
    currentScale = createScale();
    return (await currentScale).registration;
  });
  const querystring = Joi.object<{ hasSwarmed: boolean }>({ hasSwarmed: Joi.boolean().default(false) });
  router.post('/dev/scale/readings', { schema: { querystring } }, async ({ query }) => ({
    weightKg: await (await getScale()).sendReadings(query),
  }));
}
