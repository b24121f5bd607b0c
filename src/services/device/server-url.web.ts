/** The server serves the desktop build itself. Under `expo start` it listens on another port of the same host. */
export function getServerUrl(): string {
  const url = new URL(window.location.origin);
  url.port = process.env.EXPO_PUBLIC_SERVER_PORT ?? url.port;
  return url.origin;
}
