export default function stopServer() {
  return globalThis.stopTestServer();
}
