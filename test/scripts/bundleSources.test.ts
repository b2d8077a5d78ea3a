import {findNonReleaseSources, listPackagePaths} from '../../scripts/bundleSources';

test('finds every module from outside the app, and none inside it', () => {
  const releasePaths = [
    '__prelude__',
    'index.js',
    'app.json',
    'App/App.tsx',
    'core/geo/cell.ts',
    'node_modules/a/dev/b.js',
  ];
  const otherPaths = ['dev/nativeEntry.ts', 'test/App/App.test.tsx', 'server/main.ts', 'bench/meter.ts'];
  expect(findNonReleaseSources([...releasePaths, ...otherPaths])).toEqual(otherPaths);
});

test('lists scoped and nested packages once each', () => {
  const sourcePaths = [
    'App/App.tsx',
    'node_modules/a/x.js',
    'node_modules/a/lib/y.js',
    'node_modules/a/node_modules/@b/c/z.js',
  ];
  expect(listPackagePaths(sourcePaths)).toEqual(['node_modules/a', 'node_modules/a/node_modules/@b/c']);
});
