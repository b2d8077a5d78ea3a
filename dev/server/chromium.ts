import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

import {getSetting} from '../environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome.exe'];

export const CHROMIUM_ARGUMENTS = [
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

export function findChromium(): string {
  const configuredPath = getSetting('CHROMIUM_PATH');
  const directories = (process.env.PATH ?? '').split(delimiter);
  const candidatePaths = configuredPath
    ? [configuredPath]
    : EXECUTABLE_NAMES.flatMap(name => directories.map(directory => join(directory, name)));
  const executablePath = candidatePaths.find(path => existsSync(path));
  if (executablePath) return executablePath;
  throw new Error(
    configuredPath
      ? `CHROMIUM_PATH must name an executable, received ${configuredPath}`
      : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.',
  );
}
