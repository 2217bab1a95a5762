// Builds the release bundle of each platform and compiles it to Hermes bytecode. It needs no native SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

type IndexedSourceMap = { sections: { map: { sources: string[] } }[] };

const OUTPUT_DIRECTORY = 'build';
const MAX_BYTECODE_MB = 8;
const DEVELOPMENT_DIRECTORIES = [
  'dev',
  'e2e',
  'scripts',
  'server',
  'tests',
  'node_modules/msw',
  'node_modules/react-native-web',
];

const HERMESC_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_BINARIES[process.platform] ?? 'linux64-bin/hermesc'}`;

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as IndexedSourceMap;
  const sources = sections.flatMap(({ map }) => map.sources);
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_DIRECTORIES.some((directory) => source.startsWith(path.resolve(directory) + path.sep)),
  );
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} must list no development source, found ${developmentSources.join(', ')}`);
  }
}

function checkBundle(platform: 'android' | 'ios'): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const sourceMapPath = `${bundlePath}.map`;

  const bundleOptions = [`--platform=${platform}`, '--dev=false', '--minify=false', '--entry-file=index.js'];
  const outputOptions = [`--bundle-output=${bundlePath}`, `--sourcemap-output=${sourceMapPath}`];
  execFileSync('npx', ['react-native', 'bundle', ...bundleOptions, ...outputOptions], { stdio: 'inherit' });
  assertNoDevelopmentSources(sourceMapPath);

  // These are the flags of a release build. `-output-source-map` moves the debug information out of the bytecode.
  execFileSync(HERMESC_PATH, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of bytecode`);
  if (sizeMb > MAX_BYTECODE_MB)
    throw new Error(`${bytecodePath} must be at most ${MAX_BYTECODE_MB} MB, found ${sizeMb} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkBundle('android');
checkBundle('ios');
