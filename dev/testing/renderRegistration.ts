import type { PermissionStatus } from "../../src/services/permission";
import { FakeApi } from "../api/FakeApi";
import { createFakeServices } from "../fakes/createFakeServices";
import { fillField, pressControl } from "./actions";
import { renderApp } from "./renderApp";

export async function signInWithPhone(phone: string) {
  await fillField("Mobile number", phone);
  await pressControl("Send code");
  await fillField("6-digit code", "123456");
}

/** Renders the Registration screen of the unregistered number 98765 00011. */
export async function renderRegistration(locationPermission: PermissionStatus = "granted") {
  const api = new FakeApi();
  const services = createFakeServices(api.transport);
  services.location.permission.status = locationPermission;
  const app = await renderApp({ account: null, api, services });
  await signInWithPhone("9876500011");
  return app;
}
