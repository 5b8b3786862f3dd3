import { existsSync } from 'node:fs';
import path from 'node:path';

export const rootDirectory = path.resolve(__dirname, '../..');

/** Holds the build that `npm run e2e:build` exports, and the results of the last run. */
export const outputDirectory = process.env.E2E_DIRECTORY ?? path.join(rootDirectory, 'dist/e2e');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
