import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export interface BuildOptions {
  isCarPlayEnabled: boolean;
}

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];
const OFFLINE_ENVIRONMENT = {
  CI: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  npm_config_offline: 'true',
};

/** Runs `expo prebuild` on a copy, so the checkout's own android/ and ios/ stay as they are. */
export async function withGeneratedProjects(
  { isCarPlayEnabled }: BuildOptions,
  checkProjects: (projectRoot: string) => Promise<void>,
): Promise<void> {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'earshot-prebuild-'));
  try {
    for (const name of PREBUILD_INPUTS) {
      cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
    }
    symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));
    runBinary(projectRoot, 'expo', ['prebuild', '--no-install'], {
      EARSHOT_CARPLAY: isCarPlayEnabled ? '1' : '0',
    });
    await checkProjects(projectRoot);
  } finally {
    rmSync(projectRoot, { recursive: true });
  }
}

/** Checks that `classNames` are linked, and that the patched expo-audio is built from source. */
export function checkAutolinking(
  projectRoot: string,
  platform: 'android' | 'apple',
  classNames: string[],
): void {
  const commandArguments = ['resolve', '--platform', platform, '--json'];
  const output = runBinary(projectRoot, 'expo-modules-autolinking', commandArguments);
  const quotedNames = classNames.map((name) => JSON.stringify(name));
  assertIncludes(output, quotedNames, `Autolinking for ${platform}`);
  const { configuration } = JSON.parse(output);
  assertIncludes(configuration?.buildFromSource, ['expo-audio'], `buildFromSource for ${platform}`);
}

export function assertIncludes(
  actual: string | (string | undefined)[] | undefined,
  expectedValues: string[],
  subject: string,
): void {
  const missingValues = expectedValues.filter((value) => !actual?.includes(value));
  assert(missingValues.length === 0, `${subject} lacks ${missingValues.join(', ')}`);
}

function runBinary(
  projectRoot: string,
  name: string,
  commandArguments: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync(path.join(projectRoot, 'node_modules/.bin', name), commandArguments, {
    cwd: projectRoot,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    encoding: 'utf8',
  });
}
