// Usage: tsx scripts/buildServerBundle.ts [OUTPUT_DIRECTORY]
import {join, resolve} from 'node:path';

import {buildSync} from 'esbuild';

const projectDirectory = join(__dirname, '..');

const {metafile} = buildSync({
  absWorkingDir: projectDirectory,
  entryPoints: ['server/main.ts', 'server/operator.ts'],
  outdir: resolve(process.argv[2] ?? join(projectDirectory, 'dist/server')),
  outExtension: {'.js': '.mjs'},
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  metafile: true,
  logLevel: 'info',
  // Bundled CommonJS packages call require() for Node's built-in modules.
  banner: {js: "const require = (await import('node:module')).createRequire(import.meta.url);"},
});

const unexpectedPaths = Object.keys(metafile.inputs).filter(
  path => !/^(server|core)\/|(^|\/)node_modules\//.test(path),
);
if (unexpectedPaths.length > 0) throw new Error(`The bundle must not contain ${unexpectedPaths.join(', ')}`);
