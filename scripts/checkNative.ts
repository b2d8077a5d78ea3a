// Runs the steps of a phone build that need no SDK: Metro, the Hermes compiler, codegen and autolinking.
import {execFileSync} from 'node:child_process';
import {existsSync, mkdtempSync, readdirSync, readFileSync, realpathSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, relative, resolve, sep} from 'node:path';

import {findNonReleaseSources, listPackagePaths} from './bundleSources';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<string, {root: string; platforms: Record<Platform, object | null>}>;
}

const PROJECT_DIRECTORY = realpathSync(join(__dirname, '..'));
const HERMES_COMPILER_PATHS: Record<string, string | undefined> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const toProjectPath = (path: string) =>
  relative(PROJECT_DIRECTORY, resolve(PROJECT_DIRECTORY, path)).replaceAll(sep, '/');
const readJson = <Value>(path: string) => JSON.parse(readFileSync(path, 'utf8')) as Value;
const formatFileSize = (path: string) => `${(statSync(path).size / 1e6).toFixed(1)} MB`;

function runCommand(command: string, commandArguments: string[]): string {
  try {
    return execFileSync(command, commandArguments, {cwd: PROJECT_DIRECTORY, encoding: 'utf8', stdio: 'pipe'});
  } catch (error) {
    // The message holds only standard error, and codegen reports its failures on standard output.
    console.error((error as {stdout?: string}).stdout ?? '');
    throw error;
  }
}

function runReactNative(commandName: string, options: Record<string, string> = {}) {
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return runCommand(process.execPath, ['node_modules/react-native/cli.js', commandName, ...optionArguments]);
}

function assertEmpty(items: string[], description: string) {
  if (items.length > 0) throw new Error(`${description}:\n  ${items.join('\n  ')}`);
}

/** Returns the project path of each module in the bundle. */
function checkBundle(platform: Platform, bundlePath: string): string[] {
  runReactNative('bundle', {
    platform,
    dev: 'false',
    // As in a release build: the Hermes compiler makes minification redundant.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': `${bundlePath}.assets`,
  });
  const sourcePaths = readJson<{sources: string[]}>(`${bundlePath}.map`).sources.map(toProjectPath);
  assertEmpty(findNonReleaseSources(sourcePaths), `The ${platform} bundle has modules from outside App/ and core/`);
  console.log(`${platform}: release bundle of ${sourcePaths.length} modules, none from dev/`);
  return sourcePaths;
}

function checkBytecode(platform: Platform, bundlePath: string) {
  const hostName = `${process.platform}-${process.arch}`;
  const compilerPath = HERMES_COMPILER_PATHS[hostName];
  if (!compilerPath)
    return console.warn(`${platform}: bytecode NOT checked, hermes-compiler has no ${hostName} binary`);
  const bytecodePath = `${bundlePath}.hbc`;
  const compilerArguments = ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath];
  runCommand(join(PROJECT_DIRECTORY, 'node_modules/hermes-compiler/hermesc', compilerPath), compilerArguments);
  console.log(`${platform}: Hermes bytecode of ${formatFileSize(bytecodePath)}`);
}

/** A native package that is only an indirect dependency bundles without an error, but is absent at run time. */
function checkAutolinking(platform: Platform, config: AutolinkingConfig, sourcePaths: string[]) {
  const linkedPaths = Object.values(config.dependencies)
    .filter(dependency => dependency.platforms[platform])
    .map(dependency => toProjectPath(dependency.root));
  const unlinkedPaths = listPackagePaths(sourcePaths).filter(
    packagePath =>
      hasNativeCode(join(PROJECT_DIRECTORY, packagePath), platform) &&
      !linkedPaths.includes(packagePath) &&
      packagePath !== 'node_modules/react-native',
  );
  assertEmpty(unlinkedPaths, `The ${platform} bundle uses native packages that are not autolinked`);
  console.log(`${platform}: ${linkedPaths.length} libraries autolinked`);
}

function hasNativeCode(packageDirectory: string, platform: Platform) {
  if (platform === 'ios') return readdirSync(packageDirectory).some(fileName => fileName.endsWith('.podspec'));
  return ['build.gradle', 'build.gradle.kts'].some(fileName => existsSync(join(packageDirectory, 'android', fileName)));
}

function checkCodegen(platform: Platform, outputPath: string) {
  runReactNative('codegen', {platform, path: PROJECT_DIRECTORY, outputPath});
  const headerCount = readdirSync(outputPath, {recursive: true, encoding: 'utf8'}).filter(path =>
    path.endsWith('.h'),
  ).length;
  if (headerCount === 0) throw new Error(`codegen wrote no header for ${platform}`);
  console.log(`${platform}: codegen wrote ${headerCount} headers`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'noisedocket-native-'));
try {
  const autolinkingConfig = JSON.parse(runReactNative('config')) as AutolinkingConfig;
  for (const platform of PLATFORMS) {
    const bundlePath = join(outputDirectory, `${platform}.bundle`);
    checkCodegen(platform, join(outputDirectory, `${platform}-codegen`));
    checkAutolinking(platform, autolinkingConfig, checkBundle(platform, bundlePath));
    checkBytecode(platform, bundlePath);
  }
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  rmSync(outputDirectory, {recursive: true, force: true});
}
