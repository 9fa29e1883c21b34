import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./renderApp";

/** Presses the last match, which is the one in a sheet when the screen below has the same label. */
export async function pressControl(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function takePhoto(buttonName: string) {
  await pressControl(buttonName);
  await pressControl("Take photo");
}
