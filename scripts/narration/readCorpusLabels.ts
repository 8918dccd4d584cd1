import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { memoize } from 'es-toolkit/function';

/** What the HTTP exchange would tell about a saved file. */
interface CorpusLabels {
  url?: string;
  charset?: string;
}

const readLabelFile = memoize((filePath: string): Record<string, CorpusLabels> =>
  existsSync(filePath) ? JSON.parse(readFileSync(filePath, 'utf8')) : {},
);

/** Returns the entry for `id` in the `expected.json` beside `filePath`, if there is one. */
export function readCorpusLabels(filePath: string, id: string): CorpusLabels {
  return readLabelFile(path.join(path.dirname(filePath), 'expected.json'))[id] ?? {};
}
