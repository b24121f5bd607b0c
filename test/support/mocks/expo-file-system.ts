import axios from 'axios';

/** The content of the simulated device's files, by URI. */
export const deviceFiles = new Map<string, Uint8Array>();

const joinUri = (parts) => parts.map((part) => part.uri ?? part).join('/');

export const Paths = { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } };

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return this.listFileUris().length > 0;
  }

  listFileUris() {
    return [...deviceFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  }

  create() {}

  delete() {
    for (const uri of this.listFileUris()) deviceFiles.delete(uri);
  }
}

export class File {
  static async downloadFileAsync(url, destination, { headers, signal }) {
    const response = await axios.get(url, { headers, signal, responseType: 'arraybuffer' });
    destination.write(new Uint8Array(response.data));
    return destination;
  }

  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  create() {
    this.write(new Uint8Array());
  }

  write(bytes) {
    deviceFiles.set(this.uri, bytes);
  }
}
