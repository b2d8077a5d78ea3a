import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parseEnv} from 'node:util';

export const PROJECT_DIRECTORY = join(__dirname, '..');

const ENV_FILE_PATH = join(PROJECT_DIRECTORY, '.env');

/** Reads the environment, then `.env`. An empty value counts as unset. */
export function getSetting(name: string): string | undefined {
  const fileSettings = parseEnv(existsSync(ENV_FILE_PATH) ? readFileSync(ENV_FILE_PATH, 'utf8') : '');
  return process.env[name] || (fileSettings as NodeJS.Dict<string>)[name] || undefined;
}
