import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parseEnv} from 'node:util';

export const PROJECT_DIRECTORY = join(__dirname, '..');
export const DEFAULT_PORT = 3000;
export const DEFAULT_PREVIEW_PORT = 5173;

const ENV_FILE_PATH = join(PROJECT_DIRECTORY, '.env');

/** The environment, with `.env` supplying the variables that it lacks. */
export const readEnvironment = (): NodeJS.Dict<string> => ({
  ...parseEnv(existsSync(ENV_FILE_PATH) ? readFileSync(ENV_FILE_PATH, 'utf8') : ''),
  ...process.env,
});

/** An empty value counts as unset. */
export const getSetting = (name: string): string | undefined => readEnvironment()[name] || undefined;
