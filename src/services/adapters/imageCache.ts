import { Image } from "expo-image";

import type { ImageCache } from "../storage";
import { deleteDownloads } from "./fileSharing";

export const imageCache: ImageCache = {
  async clear() {
    deleteDownloads();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
