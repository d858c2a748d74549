// The part of expo-file-system that the adapters use, on node:fs. Like the library, it throws for a missing parent
// directory and for the deletion of a missing entry.
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';

class Entry {
  constructor(parent, ...segments) {
    this.uri = pathToFileURL(path.join(fileURLToPath(parent.uri ?? parent), ...segments)).href;
  }
  get exists() {
    return fs.existsSync(fileURLToPath(this.uri));
  }
  get name() {
    return path.basename(fileURLToPath(this.uri));
  }
}

export class Directory extends Entry {
  create({intermediates}) {
    fs.mkdirSync(fileURLToPath(this.uri), {recursive: intermediates});
  }
  delete() {
    fs.rmSync(fileURLToPath(this.uri), {recursive: true});
  }
  list() {
    const entries = fs.readdirSync(fileURLToPath(this.uri), {withFileTypes: true});
    return entries.map((entry) => (entry.isDirectory() ? new Directory(this, entry.name) : new File(this, entry.name)));
  }
}

export class File extends Entry {
  get parentDirectory() {
    return new Directory(this, '..');
  }
  create({intermediates = false, overwrite = false} = {}) {
    if (intermediates) {
      this.parentDirectory.create({intermediates});
    }
    fs.writeFileSync(fileURLToPath(this.uri), '', {flag: overwrite ? 'w' : 'wx'});
  }
  delete() {
    fs.rmSync(fileURLToPath(this.uri));
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(fileURLToPath(this.uri)));
  }
  async write(content) {
    fs.writeFileSync(fileURLToPath(this.uri), content);
  }
  async copy(destination, {overwrite = false} = {}) {
    fs.copyFileSync(
      fileURLToPath(this.uri),
      fileURLToPath(destination.uri),
      overwrite ? 0 : fs.constants.COPYFILE_EXCL,
    );
  }
  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }
}

export const Paths = {};

/** Gives each test of the calling file an empty app container. The space in its path exercises URI decoding. */
export function registerContainerHooks() {
  let containerPath;
  beforeEach(() => {
    containerPath = fs.mkdtempSync(path.join(tmpdir(), 'app container-'));
    for (const name of ['cache', 'document']) {
      Paths[name] = new Directory(pathToFileURL(containerPath).href, name);
      Paths[name].create({intermediates: true});
    }
  });
  afterEach(() => fs.rmSync(containerPath, {recursive: true}));
}
