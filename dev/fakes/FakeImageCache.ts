import type { ImageCache } from "../../src/services/storage";

export class FakeImageCache implements ImageCache {
  clearCount = 0;

  async clear(): Promise<void> {
    this.clearCount += 1;
  }
}
