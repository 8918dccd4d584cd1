import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { parseBlocks } from '../../src/articles/parseBlocks';
import { buildNarration } from '../../src/narration/buildNarration';
import { getDisplayHost, resolveHttpUrl } from '../../src/utils/urls';
import { formatScript } from './formatScript';
import { readCorpusLabels } from './readCorpusLabels';

interface ExtractedFile {
  title: string;
  html: string;
  language: string | null;
  siteName: string | null;
  isPreview: boolean;
}

export const PAGE_EXTENSION_PATTERN = /\.html?(?:\.gz)?$/;

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

function getPageUrl(filePath: string): string {
  const id = path.basename(filePath).replace(PAGE_EXTENSION_PATTERN, '');
  return resolveHttpUrl(readCorpusLabels(filePath, id).url) ?? 'https://publisher.example/article';
}

function extractFiles(filePaths: string[]): (ExtractedFile | null)[] {
  const pages = filePaths.map((filePath) => ({
    path: path.resolve(filePath),
    url: getPageUrl(filePath),
  }));
  const output = execFileSync('.venv/bin/python', ['-m', 'benchmarks.extract_pages'], {
    cwd: SERVER_DIRECTORY,
    input: JSON.stringify(pages),
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  return output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

/** Returns the script of each saved page. Its source is that of a shared link. */
export function narratePages(filePaths: string[]): string[] {
  const articles = extractFiles(filePaths);
  return filePaths.map((filePath, index) => {
    const article = articles[index];
    if (!article) return `=== ${filePath} has no article\n`;
    const url = getPageUrl(filePath);
    const document = {
      title: article.title,
      sourceName: getDisplayHost(url),
      siteName: article.siteName,
      blocks: parseBlocks(article.html, url),
      isExcerpt: false,
      isPreview: article.isPreview,
      translatedLanguage: null,
    };
    return formatScript(filePath, buildNarration(document, article.language));
  });
}
