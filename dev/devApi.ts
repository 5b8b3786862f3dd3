const DEV_SERVER_PORT = 8000;

export function getDevApiUrl(hostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}
