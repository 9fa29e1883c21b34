import type { KeyValueStorage } from "../../src/services/storage";

type StorageHook = (key: string) => Promise<void> | void;

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();
  /** Awaited before each read. Throw to fail the read; return a pending promise to delay it. */
  beforeRead: StorageHook | null = null;
  /** Awaited before each write and removal, like `beforeRead`. */
  beforeWrite: StorageHook | null = null;

  async getItem(key: string): Promise<string | null> {
    await this.beforeRead?.(key);
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.beforeWrite?.(key);
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    await this.beforeWrite?.(key);
    this.items.delete(key);
  }
}
