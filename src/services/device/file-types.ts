/** A file on this device, from the camera or a picker. */
export interface LocalFile {
  uri: string;
  name: string;
  /** MIME type. */
  type: string;
}

export interface FileContent {
  name: string;
  /** MIME type. */
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
}
