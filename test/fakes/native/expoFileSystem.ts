import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from './reactNative';

/** The grammar of `java.net.URI` for an HTTP URL: brackets are legal in the host and the query. */
const URI_CHARACTER = String.raw`[\w!$&'()*+,./:;=@~-]|%[\da-fA-F]{2}`;
const JAVA_URI_PATTERN = new RegExp(
  String.raw`^https?://[\w.:@[\]-]+(/(${URI_CHARACTER})*)?(\?(${URI_CHARACTER}|[?[\]])*)?$`,
);

/** The space makes each URI differ from its path. */
const rootPath = fs.mkdtempSync(path.join(tmpdir(), 'earshot files-'));

/** Entries are real files under `rootPath`. They throw where the Android module does. */
class Entry {
  path: string;

  constructor(parent: Entry | string, ...names: string[]) {
    this.path = path.join(
      typeof parent === 'string' ? fileURLToPath(parent) : parent.path,
      ...names,
    );
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Entry {
  create({ idempotent = false } = {}) {
    if (!idempotent || !this.exists) fs.mkdirSync(this.path);
  }

  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

/** Yields the chunks of a download. */
export const streamResponse = jest.fn(function* (_url: string) {
  yield 'audio';
});

export class File extends Entry {
  /** Like FileSystemDownload.kt, it writes directly to `destination`. */
  static async downloadFileAsync(url: string, destination: File, { idempotent = false } = {}) {
    if (!JAVA_URI_PATTERN.test(url)) throw new Error(`Illegal character in ${url}`);
    fs.writeFileSync(destination.path, '', { flag: idempotent ? 'w' : 'wx' });
    for (const chunk of streamResponse(url)) fs.appendFileSync(destination.path, chunk);
    return destination;
  }

  write(content: string | Uint8Array) {
    fs.writeFileSync(this.path, content);
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  get md5() {
    return this.exists ? createHash('md5').update(fs.readFileSync(this.path)).digest('hex') : null;
  }

  open() {
    const descriptor = fs.openSync(this.path, 'r+');
    return {
      offset: 0,
      readBytes(maxByteCount: number) {
        const bytes = new Uint8Array(maxByteCount);
        const byteCount = fs.readSync(descriptor, bytes, 0, maxByteCount, this.offset);
        this.offset += byteCount;
        return bytes.slice(0, byteCount);
      },
      writeBytes(bytes: Uint8Array) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  async copy(destination: File, { overwrite = false } = {}) {
    fs.copyFileSync(this.path, destination.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }

  /** The instance refers to `destination` afterwards. */
  async move(destination: File, options?: { overwrite?: boolean }) {
    await this.copy(destination, options);
    this.delete();
    this.path = destination.path;
  }
}

function createRemoteFile() {
  return {
    content: '0123456789',
    etag: '"1"',
    acceptsRanges: true,
    failureOffset: null as number | null,
    requests: [] as object[],
  };
}

/** What the host of a `DownloadTask` serves, one byte at a time. */
export const remoteFile = createRemoteFile();
beforeEach(() => {
  Object.assign(remoteFile, createRemoteFile());
});

/**
 * Like FileSystemDownloadTask.kt, it appends to `destination` from the offset in `resumeData`. Like
 * the Swift class, on iOS it writes only a complete file, and `resumeData` stands for the bytes.
 */
export class DownloadTask {
  resumeData?: string;
  isPausing = false;
  url: string;
  destination: File;
  options;

  constructor(url: string, destination: File, options) {
    this.url = url;
    this.destination = destination;
    this.options = options;
  }

  static fromSavable({ url, fileUri, resumeData }, options) {
    return Object.assign(new DownloadTask(url, new File(fileUri), options), { resumeData });
  }

  downloadAsync() {
    return this.receiveBytes('');
  }

  async resumeAsync() {
    const { content, etag } =
      Platform.OS === 'ios'
        ? JSON.parse(this.resumeData!)
        : {
            content: (await this.destination.text()).slice(0, Number(this.resumeData)),
            etag: this.options.headers['If-Range'] ?? remoteFile.etag,
          };
    return this.receiveBytes(remoteFile.acceptsRanges && etag === remoteFile.etag ? content : '');
  }

  pause() {
    this.isPausing = true;
  }

  savable() {
    return { resumeData: this.resumeData };
  }

  async receiveBytes(keptContent: string) {
    const isIos = Platform.OS === 'ios';
    let content = keptContent;
    remoteFile.requests.push({
      url: this.url,
      headers: this.options.headers,
      offset: content.length,
    });
    while (content.length < remoteFile.content.length) {
      if (content.length === remoteFile.failureOffset) throw new Error('unexpected end of stream');
      if (this.isPausing) {
        this.resumeData = JSON.stringify(
          isIos ? { content, etag: remoteFile.etag } : content.length,
        );
        return null;
      }
      content += remoteFile.content[content.length];
      if (!isIos) this.destination.write(content);
      this.options.onProgress?.({
        bytesWritten: content.length,
        totalBytes: remoteFile.content.length,
      });
    }
    this.destination.write(content);
    return new File(this.destination.uri);
  }
}

const root = new Directory(pathToFileURL(rootPath).href);

export const Paths = {
  cache: new Directory(root, 'cache'),
  document: new Directory(root, 'document'),
};

beforeEach(() => [Paths.cache, Paths.document].forEach((directory) => directory.create()));
afterEach(() => [Paths.cache, Paths.document].forEach((directory) => directory.delete()));
afterAll(() => root.delete());
