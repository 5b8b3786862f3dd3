import { sendRequest } from '@/utils/api/requests';

const DEV_SERVER_PORT = 8000;

// The dev routes are not part of the OpenAPI file.
interface DemoLogin {
  username: string;
  password: string;
  displayName: string;
  description: string;
}

interface SentSms {
  to: string;
  code: string;
}

export type FaultMode = 'none' | 'forbidden' | 'timeout' | 'offline';

export function getDevApiUrl(hostname: string): string {
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_SERVER_PORT}`;
}

export function listDemoLogins(): Promise<DemoLogin[]> {
  return sendRequest('get', '/dev/logins');
}

export function listSentSms(): Promise<SentSms[]> {
  return sendRequest('get', '/dev/sms');
}

export function getFault(): Promise<{ mode: FaultMode }> {
  return sendRequest('get', '/dev/faults');
}

export function setFault(mode: FaultMode): Promise<unknown> {
  return sendRequest('post', '/dev/faults', { body: { mode } });
}
