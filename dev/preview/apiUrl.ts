import { getDevApiUrl } from "../ports";
import { getDeviceValue } from "./deviceState";

export function getApiUrl(): string {
  return getDeviceValue("apiUrl") ?? getDevApiUrl(window.location.hostname);
}
