const {dirname} = require('node:path');
const {pathToFileURL} = require('node:url');

const {transformSync} = require('esbuild');

/** Compiles code that runs only on Node, as tsx does. It starts far faster than the React Native Babel preset. */
module.exports = {
  process(source, path) {
    const {code, map} = transformSync(source, {
      loader: path.endsWith('.tsx') ? 'tsx' : 'ts',
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      sourcefile: path,
      sourcemap: true,
      supported: {'dynamic-import': false},
      define: {
        'import.meta.url': JSON.stringify(pathToFileURL(path).href),
        'import.meta.dirname': JSON.stringify(dirname(path)),
      },
    });
    return {code, map};
  },
};
