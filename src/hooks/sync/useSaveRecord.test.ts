import { buildLeadContent } from "../../../dev/api/inputFactories";
import { renderDataHook, runAction } from "../../../dev/testing/renderDataHook";
import { createSignedInPhone, throwStorageError } from "../../../dev/testing/TestPhone";
import { useSaveLead } from "./useSaveRecord";

async function renderSaveLead() {
  const phone = await createSignedInPhone();
  const { result } = await renderDataHook(phone, useSaveLead);
  const { input } = buildLeadContent(phone.services.files);
  return { phone, saveLead: () => result.current(input) };
}

it("saves one record when Save is tapped twice", async () => {
  const { phone, saveLead } = await renderSaveLead();

  await runAction(() => Promise.all([saveLead(), saveLead()]));

  expect(phone.createdIds).toHaveLength(1);
  expect(phone.entries).toEqual([]);
});

it("saves nothing for a second tap that arrives after the record has synced", async () => {
  const { phone, saveLead } = await renderSaveLead();
  const leadId = await runAction(saveLead);

  expect(await runAction(saveLead)).toBe(leadId);
  expect(phone.entries).toEqual([]);
});

it("saves on a second tap after a failed write", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const { phone, saveLead } = await renderSaveLead();
  phone.services.keyValueStorage.beforeWrite = throwStorageError;
  await runAction(() => expect(saveLead()).rejects.toMatchObject({ code: "storage_error" }));

  phone.services.keyValueStorage.beforeWrite = null;
  await runAction(saveLead);

  expect(phone.createdIds).toHaveLength(1);
});
