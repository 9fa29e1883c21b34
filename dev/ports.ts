/** The ports of `npm run dev` unless API_PORT, PHONE_PORT or PREVIEW_PORT is set. */
export const DEFAULT_PORTS = { api: 8000, phone: 8081, preview: 8082 };

/** The dev API's URL on the machine that serves the bundle. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_PORTS.api}`;
}
