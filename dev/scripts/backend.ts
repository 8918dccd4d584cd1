/** The commands and settings of the server and the stand-in, for development and for the flows. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import type { ConcurrentlyCommandInput } from 'concurrently';
import type { DevelopmentAddresses } from '../addresses';

export interface BackendOptions extends DevelopmentAddresses {
  databaseUrl: string;
  listenAddress: string;
}

const DEV_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.resolve(DEV_DIRECTORY, '../server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const DATABASE_SCRIPT_PATH = path.join(__dirname, 'manage_database.py');

// prettier-ignore
const PROVIDER_IDS = ['openai', 'anthropic', 'gemini', 'mistral', 'openrouter', 'groq', 'deepseek'];
const STAND_IN_VOICES = [
  { id: 'alder', name: 'Alder', locale: 'en-GB' },
  { id: 'juniper', name: 'Juniper', locale: 'en-US' },
  { id: 'linden', name: 'Linden', locale: 'de-DE' },
  { id: 'olivier', name: 'Olivier', locale: 'fr-FR' },
  { id: 'encina', name: 'Encina', locale: 'es-ES' },
];

/** Runs the server's Python. If it fails, this process exits too. */
function runPython(databaseUrl: string, pythonArguments: string[]): void {
  const { status, error } = spawnSync(PYTHON_PATH, pythonArguments, {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PYTHONPATH: [SERVER_DIRECTORY, DEV_DIRECTORY].join(path.delimiter),
    },
    stdio: 'inherit',
  });
  if (error) console.error(`Cannot run ${PYTHON_PATH}: install the server's packages (README.md).`);
  if (status !== 0) process.exit(1);
}

export function prepareDatabase({ databaseUrl, standInUrl }: BackendOptions): void {
  runPython(databaseUrl, [DATABASE_SCRIPT_PATH, 'prepare', standInUrl]);
}

export function dropDatabase({ databaseUrl }: BackendOptions): void {
  runPython(databaseUrl, [DATABASE_SCRIPT_PATH, 'drop']);
}

function createServerEnvironment(options: BackendOptions): Record<string, string> {
  const { appUrl, standInUrl, databaseUrl } = options;
  const hostnames = [...new Set([new URL(appUrl).hostname, 'localhost', '127.0.0.1'])];
  const listHosts = (url: string): string[] =>
    hostnames.map((hostname) => `${hostname}:${new URL(url).port}`);
  const providerUrls = PROVIDER_IDS.map((id) => [id, `${standInUrl}/providers/${id}`]);

  return {
    DATABASE_URL: databaseUrl,
    ALLOWED_PRIVATE_HOSTS: [process.env.ALLOWED_PRIVATE_HOSTS, ...listHosts(standInUrl)].join(),
    CORS_ORIGINS: listHosts(appUrl)
      .map((host) => `http://${host}`)
      .join(),
    SPEECH_ENGINE_URL: `${standInUrl}/speech/v1`,
    IMAGE_CACHE_DIRECTORY: path.join(SERVER_DIRECTORY, '.cache/images'),
    SPEECH_VOICES: JSON.stringify(STAND_IN_VOICES),
    TRANSLATION_ENGINE_URL: `${standInUrl}/translation`,
    PROVIDER_BASE_URLS: JSON.stringify(Object.fromEntries(providerUrls)),
  };
}

export function createBackendCommands(options: BackendOptions): ConcurrentlyCommandInput[] {
  const buildCommand = (application: string, url: string): string =>
    `"${PYTHON_PATH}" -m uvicorn ${application} --host ${options.listenAddress} ` +
    `--port ${new URL(url).port} --log-level warning --timeout-graceful-shutdown 2`;

  return [
    {
      name: 'stand-in',
      cwd: DEV_DIRECTORY,
      command: buildCommand('stand_in.main:app', options.standInUrl),
    },
    {
      name: 'server',
      cwd: SERVER_DIRECTORY,
      command: buildCommand('earshot.main:app', options.serverUrl),
      env: createServerEnvironment(options),
    },
  ];
}
