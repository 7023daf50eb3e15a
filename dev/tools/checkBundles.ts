// Exports both phone bundles, prints their sizes, and fails if one is too large or holds development code.
import { getSum } from '@/app/domain/statistics';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_EXPORT_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test)\//;

/** Returns the paths of the exported files. */
function exportBundle(platform: string): string[] {
  const outputDirectory = path.join('dist', platform);
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      platform,
      '--source-maps',
      'external',
      '--output-dir',
      outputDirectory,
    ],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    },
  );
  return readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

function readSources(sourceMapPath: string): string[] {
  return (JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] }).sources;
}

function checkBundle(platform: string): void {
  const files = exportBundle(platform);
  const isSourceMap = (file: string): boolean => file.endsWith('.map');

  const sources = files.filter(isSourceMap).flatMap(readSources);
  if (!sources.includes('/app/App.tsx'))
    throw new Error(`the ${platform} source map does not list /app/App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);

  const sizeBytes = getSum(
    files.filter((file) => !isSourceMap(file)).map((file) => statSync(file).size),
  );
  console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB of bundle and assets`);
  if (sizeBytes > MAX_EXPORT_BYTES)
    throw new Error(
      `the ${platform} export must be at most ${MAX_EXPORT_BYTES} bytes, got ${sizeBytes}`,
    );
}

['android', 'ios'].forEach(checkBundle);
