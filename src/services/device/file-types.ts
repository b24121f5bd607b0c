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

/** A file on the server that may be too large to hold in memory. */
export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  name: string;
  /** MIME type. */
  type: string;
}

export interface TransferOptions {
  signal: AbortSignal;
  onProgress: (byteCount: number) => void;
}
