import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import surveillance from '../packages/clinical/cases/surveillance.json';

const userFolder = mkdtempSync(join(tmpdir(), 'cases-'));
afterAll(() => rmSync(userFolder, { recursive: true }));

function run(...args) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/cases.ts', ...args], {
    encoding: 'utf8',
    env: { ...process.env, INIT_CWD: userFolder },
  });
}

function runOn(text) {
  writeFileSync(join(userFolder, 'my cases.json'), text);
  return run('my cases.json');
}

const ALBI = { calculator: 'albi', units: 'SI', inputs: { bilirubin: 10, albumin: 40 } };
const ALBI_LINE = '{"value":-2.74,"band":"grade-1"}\n';

test('prints one line a case, and a bad case does not stop the rest', () => {
  expect(runOn(JSON.stringify([ALBI, null, ALBI]))).toMatchObject({
    status: 0,
    stdout: `${ALBI_LINE}{"error":"A case must be an object"}\n${ALBI_LINE}`,
  });
});

test('gives both guidelines for every surveillance case', () => {
  const lines = surveillance.map(
    ({ usmstf, esge, differs }) => `${JSON.stringify({ usmstf, esge, differs })}\n`,
  );
  expect(runOn(JSON.stringify(surveillance))).toMatchObject({ status: 0, stdout: lines.join('') });
});

test('reads a file that starts with a byte order mark', () => {
  expect(runOn(`\uFEFF${JSON.stringify([ALBI])}`)).toMatchObject({ status: 0, stdout: ALBI_LINE });
});

test.each([
  ['no file named', () => run(), /Usage: npm run -s cases -- FILE/],
  ['a missing file', () => run('absent.json'), /Cannot read cases from absent.json: .*no such file/],
  ['broken JSON', () => runOn('[{'), /Cannot read cases from my cases.json: .*JSON/],
  ['a single case', () => runOn(JSON.stringify(ALBI)), /must hold a JSON array/],
])('%s gives a message and a failing exit code', (_, attempt, message) => {
  const { status, stdout, stderr } = attempt();
  expect(status).toBeGreaterThan(0);
  expect(stdout).toBe('');
  expect(stderr).toMatch(message);
});
