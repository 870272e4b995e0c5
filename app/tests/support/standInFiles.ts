/** The paths of the files on the phone. */
export const files = new Set<string>();

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };

export class File {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return [...files].some((path) => path.startsWith(this.uri));
  }

  delete() {
    if (!this.exists) throw new Error(`There is no ${this.uri}`);
    files.forEach((path) => path.startsWith(this.uri) && files.delete(path));
  }

  async move(directory) {
    files.delete(this.uri);
    this.uri = `${directory.uri}/${this.name}`;
    files.add(this.uri);
  }
}

export class Directory extends File {
  create() {}
}
