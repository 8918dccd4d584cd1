/** Copies sqlite-wasm to the directory that the preview serves as static files. */
import { cpSync } from 'node:fs';
import path from 'node:path';

const wasmPath = require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
const outputDirectory = path.resolve(__dirname, '../public/sqlite');

for (const fileName of ['sqlite3.mjs', 'sqlite3.wasm']) {
  cpSync(path.join(path.dirname(wasmPath), fileName), path.join(outputDirectory, fileName));
}
