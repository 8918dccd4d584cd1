/** Exports both phone bundles, prints their sizes, and fails if one contains development code. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|benchmarks)\//;

/** Returns the path of the bundle: Hermes bytecode, or JavaScript where that cannot be compiled. */
function findBundlePath(platform: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => !name.endsWith('.map'));
  assert(fileName, `${directory} contains no bundle`);
  return path.join(directory, fileName);
}

/** Lists the bundled modules, as paths from the repository root. */
function listBundledSources(bundlePath: string): string[] {
  return JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
}

// The Hermes compiler has no Linux build for Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');
const exportFlags = ['--clear', '--source-maps', ...(canCompileBytecode ? [] : ['--no-bytecode'])];
execFileSync('npx', ['expo', 'export', '--output-dir', OUTPUT_DIRECTORY, ...exportFlags], {
  stdio: 'inherit',
});

for (const platform of PLATFORMS) {
  const bundlePath = findBundlePath(platform);
  const sources = listBundledSources(bundlePath);
  assert(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains ${developmentSources}`);
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(
    `${platform}: ${sizeMb} MB in ${sources.length} modules, none of them development code`,
  );
}
