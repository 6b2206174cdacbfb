import { once } from 'node:events';
import { createDemoAccount } from '../../../dev/demo/demo-account';
import { DEMO_EMAIL } from '../../../dev/demo/demo-plan';
import { createJpeg } from '../../support/jpeg';
import { startTemporaryServer } from '../../support/temporary-server';

const parentDisconnect = once(process, 'disconnect');
const server = await startTemporaryServer();
try {
  await createDemoAccount(server.context);
  // Signed in once for all workers: two concurrent sign-ins with one email would replace each other's code.
  const { session } = await server.signIn(DEMO_EMAIL);
  process.send({
    TEST_SERVER_URL: server.url,
    TEST_DEMO_SESSION: JSON.stringify(session),
    TEST_PHOTO_URI: `data:image/jpeg;base64,${(await createJpeg()).toString('base64')}`,
  });
  await parentDisconnect;
} finally {
  await server.stopServer();
}
