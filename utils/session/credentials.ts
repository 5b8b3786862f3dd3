import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { SecureStorage } from '@/services/types';

export const PIN_LENGTH = 4;
const MAX_PIN_ATTEMPTS = 5;

export type PinResult = { isAccepted: true } | { isAccepted: false; attemptsRemaining: number };

function getStorageKeys(userId: string) {
  return {
    token: `sessionToken.${userId}`,
    pinHash: `pinHash.${userId}`,
    pinAttemptCount: `pinAttemptCount.${userId}`,
  };
}

/** Resolves to null also when the keystore cannot decrypt the entry, which needs a new sign-in. */
export function readToken(storage: SecureStorage, userId: string): Promise<string | null> {
  return storage.getItem(getStorageKeys(userId).token).catch(() => null);
}

export function storeToken(storage: SecureStorage, userId: string, token: string): Promise<void> {
  return storage.setItem(getStorageKeys(userId).token, token);
}

/** Never rejects: a keystore failure must not prevent the token's revocation or the app's launch. */
export async function eraseCredentials(storage: SecureStorage, userId: string): Promise<void> {
  const keys = Object.values(getStorageKeys(userId));
  await Promise.allSettled(keys.map((key) => storage.deleteItem(key)));
}

/** The session token is the salt, so a PIN is valid only for the session that chose it. */
async function hashPin(storage: SecureStorage, userId: string, pin: string): Promise<string> {
  const token = await readToken(storage, userId);
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, `${token}:${pin}`);
}

export async function storePin(storage: SecureStorage, userId: string, pin: string): Promise<void> {
  const keys = getStorageKeys(userId);
  await storage.setItem(keys.pinHash, await hashPin(storage, userId, pin));
  await storage.deleteItem(keys.pinAttemptCount);
}

export async function verifyPin(
  storage: SecureStorage,
  userId: string,
  pin: string,
): Promise<PinResult> {
  const keys = getStorageKeys(userId);
  // Stored before the comparison, so that closing the app cannot discard a wrong attempt.
  const attemptCount = Number(await storage.getItem(keys.pinAttemptCount)) + 1;
  await storage.setItem(keys.pinAttemptCount, String(attemptCount));

  const isMatch = (await storage.getItem(keys.pinHash)) === (await hashPin(storage, userId, pin));
  if (!isMatch || attemptCount > MAX_PIN_ATTEMPTS) {
    return { isAccepted: false, attemptsRemaining: Math.max(MAX_PIN_ATTEMPTS - attemptCount, 0) };
  }
  await storage.deleteItem(keys.pinAttemptCount);
  return { isAccepted: true };
}
