/** A file in the file store. It is plain JSON, so it can be persisted. */
export interface LocalFile {
  /**
   * Relative, because iOS moves an app's directories when it is updated. The system may evict
   * paths that start with `cache/`. The last segment is the name under which the file is shared.
   */
  path: string;
  mimeType: string;
}

export interface TransferOptions {
  /** `fraction` runs from 0 to 1. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

export interface DownloadRequest extends TransferOptions {
  url: string;
  headers: Record<string, string>;
}

/** Files that survive a restart of the app. */
export interface FileStore {
  /**
   * Resolves with the HTTP status, and stores the file only if it is 200 and the body is complete.
   * Rejects with `ConnectionError` if the transfer fails.
   */
  download(file: LocalFile, request: DownloadRequest): Promise<number>;
  /** Moves the output of a picker or an image editor into the store. Returns its size in bytes. */
  importTemporaryFile(uri: string, file: LocalFile): Promise<number>;
  readTemporaryFile(uri: string): Promise<ArrayBuffer>;
  deleteTemporaryFile(uri: string): void;
  /** Returns a URI from which the file can be displayed, or null if it is not stored. */
  getUri(file: LocalFile): Promise<string | null>;
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Opens the share sheet on a phone, and saves the file in a browser. */
  share(file: LocalFile): Promise<void>;
  /** Shows the file in the system's viewer. */
  open(file: LocalFile): Promise<void>;
  /** Returns the names of the files and directories in `directory`. */
  listEntries(directory: string): Promise<string[]>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  deleteOlderFiles(directory: string, cutoffMs: number): Promise<void>;
  clear(): Promise<void>;
}
