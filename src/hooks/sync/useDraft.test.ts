import { act } from "@testing-library/react-native";

import { createPhoto } from "../../../dev/api/inputFactories";
import { renderDataHook, runAction } from "../../../dev/testing/renderDataHook";
import { createSignedInPhone, throwStorageError } from "../../../dev/testing/TestPhone";
import { foregroundChanged } from "../../store/connectivitySlice";
import { useDraft } from "./useDraft";

async function openForm(phone) {
  phone ??= await createSignedInPhone();
  return { phone, ...(await renderDataHook(phone, () => useDraft("lead"))) };
}

async function readValuesAfterRestart(phone) {
  await act(() => phone.restartApp());
  return (await openForm(phone)).result.current.initialValues;
}

it("restores values and keeps their photo after the app is killed", async () => {
  const { phone, result } = await openForm();
  const values = { name: "Anita", photo: createPhoto(phone.services.files) };

  await runAction(() => result.current.saveDraft(values));

  expect(await readValuesAfterRestart(phone)).toEqual(values);
  expect(phone.services.files.fileNames.size).toBe(1);
});

it("writes without the delay when the app moves to the background", async () => {
  const { phone, result } = await openForm();
  result.current.saveDraft({ name: "Ani" });

  await act(async () => phone.store.dispatch(foregroundChanged(false)));

  expect(await readValuesAfterRestart(phone)).toEqual({ name: "Ani" });
});

it("does not write a scheduled change after the draft is cleared", async () => {
  const { phone, result, unmount } = await openForm();
  result.current.saveDraft({ name: "Anita" });

  await runAction(result.current.clearDraft);
  unmount();

  expect(await readValuesAfterRestart(phone)).toBeUndefined();
});

it("ignores a change that arrives between clearing the draft and closing the form", async () => {
  const { phone, result, unmount } = await openForm();
  await runAction(result.current.clearDraft);

  await runAction(() => result.current.saveDraft({ name: "Anita" }));
  unmount();

  expect(await readValuesAfterRestart(phone)).toBeUndefined();
});

it("does not show a draft to another user", async () => {
  const { phone, result, unmount } = await openForm();
  result.current.saveDraft({ name: "Anita" });
  unmount();

  await phone.signIn({ id: "expert-2" });

  expect(await readValuesAfterRestart(phone)).toBeUndefined();
});

it("renders once for any number of changes", async () => {
  const { result, values } = await openForm();

  await runAction(() => ["A", "An", "Ani"].forEach((name) => result.current.saveDraft({ name })));

  expect(values.map(({ isSaved }) => isSaved)).toEqual([false, true]);
});

it("does not report a failed write as saved", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const { phone, result } = await openForm();
  phone.services.keyValueStorage.beforeWrite = throwStorageError;

  await runAction(() => result.current.saveDraft({ name: "Anita" }));

  expect(result.current.isSaved).toBe(false);
});
