// Builds the Android and iOS release bundles, checks that they contain no development code, and
// compiles them to Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const HERMES_HOST = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_HOST}-bin/hermesc`;
const FORBIDDEN_SOURCE_PATTERN = /^(dev|e2e|web|node_modules\/react-native-web)\//;

function buildBundle(platform: string, bundlePath: string): void {
  const options = [
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ];
  execFileSync('node_modules/.bin/react-native', ['bundle', ...options], {
    env: { ...process.env, API_BASE_URL: 'https://wrenchline.example' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkSources(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources
    .map(source => relative('.', source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`${bundlePath} contains ${forbiddenSources.join(', ')}`);
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;
  buildBundle(platform, bundlePath);
  checkSources(bundlePath);
  execFileSync(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
  console.log(`${bytecodePath}: ${statSync(bytecodePath).size} bytes`);
}
