import { startTestServer } from '../../dev/test-server';

export default async function startServer() {
  globalThis.stopTestServer = await startTestServer({ SKIP_DEMO_DATA: 'true' });
}
