/** expo-file-system, in memory. A file's content is any value: a photo is `{ width, height, … }`. */
const CACHE = 'file:///cache';

const fresh = () => ({
  contents: new Map(),
  folders: new Set([CACHE, 'file:///documents-0']),
  documents: 'file:///documents-0',
  made: 0,
  /** Handed to the system, which has not yet answered. */
  uploads: [],
  /** Copies stop half way, and nothing new can be saved. */
  isFull: false,
});

export const files = {
  ...fresh(),
  reset: () => Object.assign(files, fresh()),
  addToCache(content, extension) {
    if (files.isFull) throw new Error('No space left on device');
    const uri = `${CACHE}/${++files.made}.${extension}`;
    files.contents.set(uri, content);
    return uri;
  },
  /** The files in the documents folder, which the system never purges. */
  kept: () => [...files.contents.keys()].filter((uri) => uri.startsWith(files.documents)),
  purgeCache() {
    for (const uri of [...files.contents.keys()]) if (uri.startsWith(CACHE)) files.contents.delete(uri);
  },
  /** What an iOS update does. */
  moveDocuments() {
    const next = `file:///documents-${++files.made}`;
    const moved = (uri) => uri.replace(files.documents, next);
    files.contents = new Map([...files.contents].map(([uri, content]) => [moved(uri), content]));
    files.folders = new Set([...files.folders].map(moved));
    files.documents = next;
  },
};

const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }
}

function checkTransfer(source, target, overwrite) {
  if (!source.exists) throw new Error(`No such file: ${source.uri}`);
  if (!files.folders.has(parentOf(target.uri))) throw new Error(`No such folder: ${parentOf(target.uri)}`);
  if (target.exists && !overwrite) throw new Error(`Already exists: ${target.uri}`);
}

class File extends Entry {
  get exists() {
    return files.contents.has(this.uri);
  }
  /** An empty file's content is ''. */
  get size() {
    const content = files.contents.get(this.uri);
    return content ? (content.byteLength ?? 1000) : 0;
  }
  upload(url, options) {
    files.uploads.push({ url, uri: this.uri, ...options });
    return new Promise((_, reject) => options.signal.addEventListener('abort', reject));
  }
  write(content) {
    files.contents.set(this.uri, files.isFull ? 'half a file' : content);
    if (files.isFull) throw new Error('No space left on device');
  }
  delete() {
    if (!files.contents.delete(this.uri)) throw new Error(`No such file: ${this.uri}`);
  }
  async copy(target, { overwrite = false } = {}) {
    await Promise.resolve();
    checkTransfer(this, target, overwrite);
    files.contents.set(target.uri, files.isFull ? 'half a file' : files.contents.get(this.uri));
    if (files.isFull) throw new Error('No space left on device');
  }
  async move(target, { overwrite = false } = {}) {
    await Promise.resolve();
    checkTransfer(this, target, overwrite);
    files.contents.set(target.uri, files.contents.get(this.uri));
    this.delete();
    this.uri = target.uri;
  }
}

class Directory extends Entry {
  get exists() {
    return files.folders.has(this.uri);
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`Already exists: ${this.uri}`);
    if (!files.folders.has(parentOf(this.uri)) && !intermediates) throw new Error('No parent folder');
    files.folders.add(this.uri).add(parentOf(this.uri));
  }
  list() {
    if (!this.exists) throw new Error(`No such folder: ${this.uri}`);
    return [...files.contents.keys()].filter((uri) => parentOf(uri) === this.uri).map((uri) => new File(uri));
  }
}

export const fileSystemModule = {
  File,
  Directory,
  UploadType: { BINARY_CONTENT: 0, MULTIPART: 1 },
  Paths: {
    cache: new Directory(CACHE),
    get document() {
      return new Directory(files.documents);
    },
  },
};
