import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const LOG_CSV = `date,kind,start,end,duration_min,ease,mood
2025-01-09,nap,2025-01-09T09:00:00+00:00,2025-01-09T10:00:00+00:00,60,,
2025-01-09,nap,2025-01-09T11:30:00+00:00,2025-01-09T12:15:00+00:00,45,,
`;

const directory = mkdtempSync(join(tmpdir(), 'backtest-'));
const path = join(directory, 'log.csv');

beforeAll(() => writeFileSync(path, LOG_CSV));
afterAll(() => rmSync(directory, { recursive: true }));

function runCommand(...args) {
  return spawnSync('npm', ['run', '-s', 'backtest', '--', ...args], { encoding: 'utf8' });
}

test('prints the figures for a file as JSON', () => {
  const { stdout } = runCommand('--birth-date', '2024-09-01', path);
  expect(JSON.parse(stdout)).toMatchObject({
    napCount: 1,
    standard: { meanAbsoluteErrorMin: 7.5 },
  });
});

test('fails for a birth date that does not exist', () => {
  expect(runCommand('--birth-date', '2024-02-30', path)).toMatchObject({
    status: 1,
    stderr: '--birth-date must be a date as YYYY-MM-DD, got 2024-02-30\n',
  });
});
