/** Collects the licence of each dependency, for the Licences screen. Runs after each install. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';

/** A heading's prefix, or a horizontal rule. */
const MARKDOWN_DECORATION_PATTERN = /^#+ |^[-=]{3,}\s*$/gm;

const licenses = Object.keys(dependencies).map((name) => {
  const readPackageFile = (fileName: string): string =>
    readFileSync(path.join('node_modules', name, fileName), 'utf8');
  const { license, version } = JSON.parse(readPackageFile('package.json'));
  const text = readdirSync(path.join('node_modules', name))
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map(readPackageFile)
    .join('\n\n');
  // The files are wrapped for a terminal, which is wider than a phone.
  const paragraphs = text
    .replace(MARKDOWN_DECORATION_PATTERN, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  // Hermes stores each distinct string once, and most licences share their paragraphs.
  return { name, version, license, paragraphs };
});

writeFileSync('src/screens/LicensesScreen/licenses.generated.json', JSON.stringify(licenses));
