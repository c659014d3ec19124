export interface CachedFile {
  name: string;
  byteCount: number;
}

export interface TransferProgress {
  receivedByteCount: number;
  /** Null when the server sends no length. */
  totalByteCount: number | null;
}

export interface TransferOptions {
  signal: AbortSignal;
  onProgress: (progress: TransferProgress) => void;
}

/** One flat directory that the OS may purge, and the image loader's disk cache. */
export interface FileCacheService {
  listFiles(): Promise<CachedFile[]>;
  /** Valid until the app exits: iOS moves the app's container during an update. */
  getFileUri(fileName: string): string;
  /** Streams `url` to the file. Rejects on abort and on a status outside 2xx, and can leave a partial file. */
  downloadFile(url: string, fileName: string, options: TransferOptions): Promise<void>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(fileName: string, offset: number, length: number): Promise<Uint8Array>;
  /** Returns the digest in lower-case hex. */
  computeSha256(fileName: string): Promise<string>;
  /** Replaces a file named `newFileName`. */
  renameFile(fileName: string, newFileName: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** Opens the system's share sheet. */
  sharePdf(fileName: string, title: string): Promise<void>;
  getImageByteCount(): Promise<number>;
  clearImages(): Promise<void>;
}
