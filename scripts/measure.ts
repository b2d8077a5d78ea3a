import {resolve} from 'node:path';
import {parseArgs} from 'node:util';

import {measureWav} from './measureWav';

const USAGE = 'Usage: npm run -s measure -- FILE.wav [--full-scale-db N]';
const DEFAULT_FULL_SCALE_DB = '112.35';
const MAX_FULL_SCALE_DB = 200;

function parseFullScaleDb(text: string): number {
  const fullScaleDb = text.trim() === '' ? NaN : Number(text.replace(',', '.'));
  if (fullScaleDb >= 0 && fullScaleDb <= MAX_FULL_SCALE_DB) return fullScaleDb;
  throw new RangeError(`--full-scale-db must be a number between 0 and ${MAX_FULL_SCALE_DB}, received "${text}"`);
}

function runCommand(): string {
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: {'full-scale-db': {type: 'string', default: DEFAULT_FULL_SCALE_DB}, help: {type: 'boolean', short: 'h'}},
  });
  if (values.help) return USAGE;
  if (positionals.length !== 1) throw new Error(`expected one file, received ${positionals.length}\n${USAGE}`);
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', positionals[0]);
  return JSON.stringify(measureWav(path, parseFullScaleDb(values['full-scale-db'])));
}

try {
  console.log(runCommand());
} catch (error) {
  console.error(`measure: ${(error as Error).message}`);
  process.exitCode = 1;
}
