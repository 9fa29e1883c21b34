import type { AxiosAdapter } from "axios";

import type { BackgroundTask } from "./backgroundTask";
import type { Camera } from "./camera";
import type { Connectivity } from "./connectivity";
import type { CrashReporter } from "./crashReporter";
import type { Device } from "./device";
import type { DocumentPicker, FileSharing } from "./documents";
import type { FileStore } from "./files";
import type { LocationProvider } from "./location";
import type { MapProvider } from "./map";
import type { LocalNotifications } from "./notifications";
import type { ImageCache, KeyValueStorage, TokenStorage } from "./storage";
import type { PlatformComponents } from "./ui";

/** Every dependency of the app on its platform. An entry point passes one to `startApp`. */
export interface Services {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  /** Replaces axios's XHR transport. */
  httpAdapter?: AxiosAdapter;
  /** Replaces the global WebSocket constructor. */
  openWebSocket?: (
    url: string,
  ) => Pick<WebSocket, "onopen" | "onmessage" | "onclose" | "send" | "close">;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  imageCache: ImageCache;
  connectivity: Connectivity;
  files: FileStore;
  camera: Camera;
  location: LocationProvider;
  map: MapProvider;
  documentPicker: DocumentPicker;
  fileSharing: FileSharing;
  notifications: LocalNotifications;
  backgroundTask: BackgroundTask;
  crashReporter: CrashReporter;
  device: Device;
  ui: PlatformComponents;
}
