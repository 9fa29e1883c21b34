import { setItemAsync } from "expo-secure-store";

import { tokenStorage } from "./tokenStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after_first_unlock",
  setItemAsync: jest.fn(),
}));

it("stores the token so that a background task can read it on a locked phone", async () => {
  await tokenStorage.setToken("token");

  expect(setItemAsync).toHaveBeenCalledWith(expect.any(String), "token", {
    keychainAccessible: "after_first_unlock",
  });
});
