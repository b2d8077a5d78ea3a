import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {PROJECT_DIRECTORY} from '../../../dev/environment';
import {VITE_CONFIG_PATH} from '../../../dev/server/previewServerConfig';

/**
 * Bundles the preview into a temporary directory. `development` keeps React's checks, whose errors fail a test;
 * `production` is for benchmarks. Without a Mapbox token the map uses its offline basemap.
 */
export function buildPreview(mode: 'development' | 'production') {
  const directory = mkdtempSync(join(tmpdir(), 'noisedocket-preview-'));
  const remove = () => rmSync(directory, {recursive: true});
  const {status} = spawnSync(
    'npx',
    ['vite', 'build', '--config', VITE_CONFIG_PATH, '--mode', mode, '--outDir', directory, '--emptyOutDir'],
    {cwd: PROJECT_DIRECTORY, env: {...process.env, NODE_ENV: mode, MAPBOX_ACCESS_TOKEN: ''}, stdio: 'inherit'},
  );
  if (status === 0) return {directory, remove};
  remove();
  throw new Error(`vite build exited with status ${status}`);
}
