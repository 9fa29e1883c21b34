import AsyncStorage from "@react-native-async-storage/async-storage";
import { TextInput } from "react-native";

import { device } from "../../../src/services/adapters/device";
import { documentPicker } from "../../../src/services/adapters/documentPicker";
import type { Services } from "../../../src/services/services";
import { consoleCrashReporter } from "../../consoleCrashReporter";
import { FakeBackgroundTask } from "../../fakes/FakeBackgroundTask";
import { FakeImageCache } from "../../fakes/FakeImageCache";
import { getApiUrl } from "../apiUrl";
import { getDeviceValue, setDeviceValue } from "../deviceState";
import { camera } from "./camera";
import { DirectionView } from "./DirectionView";
import { createFileStore } from "./files";
import { fileSharing } from "./fileSharing";
import { location } from "./location";
import { connectivity, httpAdapter } from "./network";
import { createNotifications } from "./notifications";
import { PinMap } from "./PinMap";

export async function createPreviewServices(): Promise<Services> {
  return {
    apiUrl: getApiUrl(),
    httpAdapter,
    keyValueStorage: AsyncStorage,
    tokenStorage: {
      getToken: async () => getDeviceValue("token"),
      setToken: async (token) => setDeviceValue("token", token),
      deleteToken: async () => setDeviceValue("token", null),
    },
    imageCache: new FakeImageCache(),
    connectivity,
    files: await createFileStore(),
    camera,
    location,
    map: { PinMap },
    documentPicker,
    fileSharing,
    notifications: createNotifications(),
    backgroundTask: new FakeBackgroundTask(),
    crashReporter: consoleCrashReporter,
    device: {
      ...device,
      playSuccessHaptic: () => undefined,
      openSettings: async () => setDeviceValue("externalUrl", "app-settings:"),
      openDialer: async (phone) => setDeviceValue("externalUrl", `tel:${phone}`),
      openSmsComposer: async (phone) => setDeviceValue("externalUrl", `sms:${phone}`),
    },
    // BottomSheetTextInput throws on blur in a browser.
    ui: { SheetTextInput: TextInput, DirectionView },
  };
}
