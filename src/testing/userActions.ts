import { fireEvent, screen } from "@testing-library/react-native";

import { advanceTime } from "./renderApp";

/** Longer than the search debounce and the draft's write delay. */
const INPUT_DELAY_MS = 500;

/** Presses the last match, which is the one in a sheet when a sheet is open. */
async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await advanceTime();
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export function pressRadio(name: string | RegExp) {
  return pressControl("radio", name);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(INPUT_DELAY_MS);
  await advanceTime();
}
