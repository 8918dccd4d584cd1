/** Exports the Android and iOS bundles, and fails if either contains development code. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|benchmarks)\//;

/** Lists the bundled modules, as paths from the repository root. */
function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

// The Hermes compiler has no Linux build for Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');
const exportFlags = ['--clear', '--source-maps', ...(canCompileBytecode ? [] : ['--no-bytecode'])];
execFileSync('npx', ['expo', 'export', '--output-dir', OUTPUT_DIRECTORY, ...exportFlags], {
  stdio: 'inherit',
});

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  assert(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains ${developmentSources}`);
  console.log(`${platform}: ${sources.length} modules, none of them development code`);
}
