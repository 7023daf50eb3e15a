import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

export const REPOSITORY_ROOT = resolve(__dirname, '../..');

const PREBUILD_INPUTS = [
  'app.json',
  'package.json',
  'app/theme',
  'assets',
  'modules',
  'plugins',
  'targets',
];

/** A temporary copy of what `expo prebuild` reads, because it also writes to package.json and targets/. */
export function copyProject(): string {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'napling-prebuild-'));
  for (const path of PREBUILD_INPUTS) {
    cpSync(join(REPOSITORY_ROOT, path), join(projectDirectory, path), { recursive: true });
  }
  symlinkSync(join(REPOSITORY_ROOT, 'node_modules'), join(projectDirectory, 'node_modules'));
  return projectDirectory;
}

/** Runs a command of node_modules/.bin offline, and returns its output. */
export function runExpoTool(projectDirectory: string, command: string, args: string[]): string {
  return execFileSync(join(REPOSITORY_ROOT, 'node_modules/.bin', command), args, {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
  });
}
