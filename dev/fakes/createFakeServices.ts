import { TextInput } from "react-native";

import type { Services } from "../../src/services/services";
import { FakeApi } from "../api/FakeApi";
import { FakeBackgroundTask } from "./FakeBackgroundTask";
import { createFakeCamera, type FakeCamera } from "./FakeCamera";
import type { FakeConnectivity } from "./FakeConnectivity";
import { FakeCrashReporter } from "./FakeCrashReporter";
import { FakeDevice } from "./FakeDevice";
import { FakeDocumentPicker, FakeFileSharing } from "./FakeDocuments";
import { FakeFileStore } from "./FakeFileStore";
import { FakeImageCache } from "./FakeImageCache";
import { FakeKeyValueStorage } from "./FakeKeyValueStorage";
import { FakeLocationProvider } from "./FakeLocationProvider";
import { FakeNotifications } from "./FakeNotifications";
import { FakePinMap } from "./FakePinMap";
import { FakeTokenStorage } from "./FakeTokenStorage";

export interface FakeServices extends Services {
  keyValueStorage: FakeKeyValueStorage;
  tokenStorage: FakeTokenStorage;
  imageCache: FakeImageCache;
  connectivity: FakeConnectivity;
  files: FakeFileStore;
  camera: FakeCamera;
  location: FakeLocationProvider;
  documentPicker: FakeDocumentPicker;
  fileSharing: FakeFileSharing;
  notifications: FakeNotifications;
  backgroundTask: FakeBackgroundTask;
  crashReporter: FakeCrashReporter;
  device: FakeDevice;
}

/** In-memory services. Pass the same object to a second runtime to simulate an app restart. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return {
    apiUrl: "https://api.test",
    ...new FakeApi().transport,
    keyValueStorage: new FakeKeyValueStorage(),
    tokenStorage: new FakeTokenStorage(),
    imageCache: new FakeImageCache(),
    files: new FakeFileStore(),
    camera: createFakeCamera(),
    location: new FakeLocationProvider(),
    map: { PinMap: FakePinMap },
    documentPicker: new FakeDocumentPicker(),
    fileSharing: new FakeFileSharing(),
    notifications: new FakeNotifications(),
    backgroundTask: new FakeBackgroundTask(),
    crashReporter: new FakeCrashReporter(),
    device: new FakeDevice(),
    ui: { SheetTextInput: TextInput, DirectionView: ({ children }) => children },
    ...overrides,
  };
}
