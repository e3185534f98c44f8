// Runs a JSON array of cases through the app's engine, and prints one JSON line a case.
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { runCalculatorCase } from '@gi/clinical';
import { isSurveillanceCase, runSurveillanceCase } from '@gi/clinical/surveillance';

const messageOf = (error: unknown) => (error instanceof Error ? error.message : String(error));

function readCases(file: string): unknown[] {
  // npm runs scripts from the project's root, and INIT_CWD is where the user was.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  // TextDecoder drops the byte order mark that some editors write.
  const cases: unknown = JSON.parse(new TextDecoder().decode(readFileSync(path)));
  if (!Array.isArray(cases)) throw new Error('the file must hold a JSON array');
  return cases;
}

function runCase(entry: unknown): object {
  try {
    return isSurveillanceCase(entry) ? runSurveillanceCase(entry) : runCalculatorCase(entry);
  } catch (error) {
    return { error: messageOf(error) };
  }
}

function main([file, ...extra]: string[]): number {
  if (file === undefined || extra.length > 0) {
    console.error('Usage: npm run -s cases -- FILE');
    return 2;
  }
  try {
    for (const entry of readCases(file)) console.log(JSON.stringify(runCase(entry)));
    return 0;
  } catch (error) {
    console.error(`Cannot read cases from ${file}: ${messageOf(error)}`);
    return 1;
  }
}

// A reader that stops early, such as `head`, is not a failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
});
process.exitCode = main(process.argv.slice(2));
