export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Files in the documents directory, excluded from backups. Paths are relative to that directory. */
export interface DocumentStorage {
  /** Creates missing parent directories. */
  writeBase64(relativePath: string, base64: string): Promise<void>;
  readBase64(relativePath: string): Promise<string>;
  /** Resolves when the file does not exist. */
  deleteFile(relativePath: string): Promise<void>;
}
