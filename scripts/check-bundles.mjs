// Exports the iOS and Android production bundles. Fails if one contains development code, a font
// that the app does not use, or too many bytes.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/bundles';
const MAX_BUNDLE_BYTES = 9_000_000;
const DEVELOPMENT_SOURCE = /^\/(dev|e2e|__tests__|node_modules\/(msw|react-native-web))\//;
const EXPECTED_FONTS = [
  'Inter_400Regular.ttf',
  'Inter_500Medium.ttf',
  'Inter_600SemiBold.ttf',
  'Inter_700Bold.ttf',
  'MaterialCommunityIcons.ttf',
  // expo-router imports this one on Android.
  'MaterialSymbols_400Regular.ttf',
];

function exportBundles() {
  execFileSync('npx', ['expo', 'export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://gumleaf.example', ...process.env },
  });
}

function readJson(fileName) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function isUnexpectedFont(source) {
  return source.endsWith('.ttf') && !EXPECTED_FONTS.includes(path.basename(source));
}

function findProblems(sources, byteCount) {
  const unexpectedSources = sources.filter(
    (source) => DEVELOPMENT_SOURCE.test(source) || isUnexpectedFont(source),
  );
  const problems = unexpectedSources.map((source) => `contains ${source}`);
  // Guards the patterns above against a change in how source maps spell paths.
  if (!sources.includes('/App.tsx')) problems.push('has no /App.tsx in its source map');
  if (byteCount > MAX_BUNDLE_BYTES) problems.push(`is larger than ${MAX_BUNDLE_BYTES} bytes`);
  return problems;
}

exportBundles();

const { fileMetadata } = readJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;

  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`);
  for (const problem of findProblems(sources, byteCount)) {
    console.error(`The ${platform} bundle ${problem}.`);
    process.exitCode = 1;
  }
}
