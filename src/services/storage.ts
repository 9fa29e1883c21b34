export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface ImageCache {
  /** Deletes every downloaded image, PDF and CSV file. Attachments in `FileStore` are kept. */
  clear(): Promise<void>;
}
