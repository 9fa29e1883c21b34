import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { pressControl } from "../../../dev/testing/actions";
import { renderApp } from "../../../dev/testing/renderApp";
import hindi from "../../i18n/locales/hi.json";

function renderFirstLaunch(languageCodes) {
  const services = createFakeServices();
  services.device.languageCodes = languageCodes;
  return renderApp({ services, account: null, languageCode: null });
}

test.each([
  [["ta", "en"], "Tamil"],
  [["fr", "mai"], "Maithili"],
  [["fr"], "English"],
])("a device with the languages %j preselects %s", async (languageCodes, name) => {
  await renderFirstLaunch(languageCodes);
  expect(screen.getByRole("radio", { name })).toBeChecked();
});

test("Continue opens Sign-in in the chosen language", async () => {
  await renderFirstLaunch(["en"]);
  await pressControl("Hindi", "radio");
  await pressControl(hindi.common.continue);
  expect(screen.getByRole("button", { name: hindi.signIn.sendCode })).toBeOnTheScreen();
});
