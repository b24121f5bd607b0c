import path from 'node:path';
import { startTestServer } from '../../dev/test-server';

export default function startServer() {
  return startTestServer({ WEB_DIRECTORY: path.resolve(__dirname, '../../dist/web') });
}
