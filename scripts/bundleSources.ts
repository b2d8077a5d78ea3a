const RELEASE_SOURCE_PATTERN = /^(App|core|node_modules)\/|^(index\.js|app\.json|__prelude__)$/;
const PACKAGE_PATH_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** `sourcePaths` are relative to the project directory, with forward slashes. */
export const findNonReleaseSources = (sourcePaths: string[]) =>
  sourcePaths.filter(sourcePath => !RELEASE_SOURCE_PATTERN.test(sourcePath));

/** The directory of each package that contributes to `sourcePaths`. */
export const listPackagePaths = (sourcePaths: string[]) => [
  ...new Set(sourcePaths.flatMap(sourcePath => PACKAGE_PATH_PATTERN.exec(sourcePath)?.[0] ?? [])),
];
