/** Prints what the voice is given for saved pages (.html, .html.gz) and for the items of feeds. */
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { chunk, partition } from 'es-toolkit/array';
import { FeedError } from '../src/feeds/feedError';
import { narrateFeed } from './narration/narrateFeed';
import { narratePages, PAGE_EXTENSION_PATTERN } from './narration/narratePages';

/** Each batch starts the extractor's process once. */
const PAGE_BATCH_SIZE = 50;

function listFiles(inputPath: string): string[] {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  return readdirSync(inputPath)
    .filter((name) => name !== 'expected.json')
    .flatMap((name) => listFiles(path.join(inputPath, name)));
}

function printFeed(filePath: string): void {
  try {
    console.log(narrateFeed(filePath).join('\n'));
  } catch (error) {
    if (!(error instanceof FeedError)) throw error;
    console.error(`${filePath} is neither a page nor a valid feed: ${error.code}`);
    process.exitCode = 1;
  }
}

const inputPaths = process.argv.slice(2);
const missingPath = inputPaths.find((inputPath) => !existsSync(inputPath));
if (inputPaths.length === 0 || missingPath) {
  console.error(
    missingPath
      ? `${missingPath} does not exist`
      : 'Usage: npm run narrate -- FILE_OR_DIRECTORY...',
  );
  process.exit(2);
}
const [pagePaths, feedPaths] = partition(inputPaths.flatMap(listFiles), (filePath) =>
  PAGE_EXTENSION_PATTERN.test(filePath),
);
for (const batch of chunk(pagePaths, PAGE_BATCH_SIZE)) console.log(narratePages(batch).join('\n'));
feedPaths.forEach(printFeed);
