import {spawnSync} from 'node:child_process';

import {DEFAULT_PORT, getSetting} from './environment';

const [platform, ...cliArguments] = process.argv.slice(2);
const {status} = spawnSync('react-native', [`run-${platform}`, ...cliArguments], {
  env: {...process.env, ENTRY_FILE: 'dev/nativeEntry.ts'},
  shell: process.platform === 'win32',
  stdio: 'inherit',
});

// The development server listens only on this computer's loopback interface.
if (status === 0 && platform === 'android') {
  const socket = `tcp:${getSetting('PORT') ?? DEFAULT_PORT}`;
  const reverse = spawnSync('adb', ['reverse', socket, socket], {stdio: 'inherit'});
  if (reverse.status !== 0) console.error(`To let the app reach the server, run: adb reverse ${socket} ${socket}`);
}
process.exitCode = status ?? 1;
