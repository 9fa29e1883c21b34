import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Services } from "../services";
import { camera } from "./camera";
import { createConnectivity } from "./connectivity";
import { device } from "./device";
import { documentPicker } from "./documentPicker";
import { files } from "./files";
import { fileSharing } from "./fileSharing";
import { imageCache } from "./imageCache";
import { location } from "./location";
import { createNotifications } from "./notifications";
import { PinMap } from "./PinMap";
import { tokenStorage } from "./tokenStorage";
import { ui } from "./ui";

/** The device adapters whose native modules exist in Expo Go as well as in a native build. */
export function createBaseServices(
  apiUrl: string,
): Omit<Services, "backgroundTask" | "crashReporter"> {
  return {
    apiUrl,
    keyValueStorage: AsyncStorage,
    tokenStorage,
    imageCache,
    connectivity: createConnectivity(apiUrl),
    files,
    camera,
    location,
    map: { PinMap },
    documentPicker,
    fileSharing,
    notifications: createNotifications(),
    device,
    ui,
  };
}
