import { createPhoto } from "../../dev/api/inputFactories";
import { createSignedInPhone, runTimers, throwStorageError } from "../../dev/testing/TestPhone";
import { writeDraft } from "./draftsSlice";
import { PERSISTED_SLICES } from "./persistedSlices";
import { createPersistence } from "./persistence";
import { languageSelected } from "./preferencesSlice";

/** An offline phone with one stored entry. */
async function createPhoneWithEntry() {
  const phone = await createSignedInPhone({ isOnline: false });
  const leadId = await phone.saveLead();
  return { phone, leadId, storage: phone.services.keyValueStorage };
}

describe("reading", () => {
  it("waits for a read that takes a minute", async () => {
    const { phone, leadId, storage } = await createPhoneWithEntry();
    storage.beforeRead = () => new Promise((resolve) => setTimeout(resolve, 60_000));

    await Promise.all([phone.restartApp(), runTimers(70_000)]);

    expect(phone.entries).toMatchObject([{ id: leadId }]);
  });

  it("overwrites no value and deletes no file after a failed read", async () => {
    const { phone, storage } = await createPhoneWithEntry();
    const expectedItems = new Map(storage.items);
    storage.beforeRead = (key) => key === "persist:outbox" && throwStorageError();

    await phone.restartApp();
    phone.store.dispatch(languageSelected("hi"));
    await runTimers();

    expect(phone.state.session.phase).toBe("storage_error");
    expect(storage.items).toEqual(expectedItems);
    expect(phone.services.files.fileNames.size).toBe(1);
  });

  it("restores the outbox when a failed read is retried", async () => {
    const { phone, leadId, storage } = await createPhoneWithEntry();
    storage.beforeRead = throwStorageError;
    await phone.restartApp();

    storage.beforeRead = null;
    await phone.runtime.start();

    expect(phone.entries).toMatchObject([{ id: leadId }]);
  });

  it("keeps the outbox when the cache is corrupt", async () => {
    const { phone, leadId, storage } = await createPhoneWithEntry();
    storage.items.set("persist:leadCache", '{"leads":"[{\\"id');

    await phone.restartApp();

    expect(phone.entries).toMatchObject([{ id: leadId }]);
  });

  it("keeps the outbox when the cache is too large to read", async () => {
    const { phone, leadId, storage } = await createPhoneWithEntry();
    storage.beforeRead = (key) => key === "persist:leadCache" && throwStorageError();

    await phone.restartApp();

    expect(phone.entries).toMatchObject([{ id: leadId }]);
  });
});

describe("writing", () => {
  // redux-persist logs each failed write.
  beforeEach(() => void jest.spyOn(console, "error").mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  it("rejects a save whose write fails, and neither keeps nor sends its entry", async () => {
    const phone = await createSignedInPhone();
    phone.services.keyValueStorage.beforeWrite = throwStorageError;

    await expect(phone.saveLead()).rejects.toMatchObject({ code: "storage_error" });
    await runTimers();

    expect(phone.entries).toEqual([]);
    expect(phone.createdIds).toEqual([]);
  });

  it("keeps the original entry when the write of its fix fails", async () => {
    const { phone, leadId, storage } = await createPhoneWithEntry();
    const expectedEntries = phone.entries;
    storage.beforeWrite = throwStorageError;

    await expect(phone.saveLead({ customerName: "Changed" }, leadId)).rejects.toBeDefined();

    expect(phone.entries).toEqual(expectedEntries);
  });

  it("rejects a save that would make the outbox too large to read back", async () => {
    const { phone, leadId } = await createPhoneWithEntry();

    const saving = phone.saveLead({ notes: "क".repeat(700_000) });
    await expect(saving).rejects.toMatchObject({ code: "storage_error" });
    await phone.restartApp();

    expect(phone.entries).toMatchObject([{ id: leadId }]);
  });

  it("sends stored entries while storage is full", async () => {
    const { phone, leadId, storage } = await createPhoneWithEntry();
    storage.beforeWrite = throwStorageError;

    phone.setOnline(true);
    await runTimers();

    expect(phone.createdIds).toEqual([leadId]);
  });

  it("repeats a failed write at the next flush", async () => {
    const { phone, storage } = await createPhoneWithEntry();
    const draft = { ownerId: "expert-1", key: "lead", values: { customerName: "Anita" } };
    storage.beforeWrite = throwStorageError;
    await phone.store.dispatch(writeDraft(draft));

    storage.beforeWrite = null;
    await phone.signOut();
    await phone.restartApp();

    expect(phone.state.drafts.items).toEqual([draft]);
  });

  it("stores the newest leads that fit when the cache exceeds 2 MB", async () => {
    const { phone, storage } = await createPhoneWithEntry();
    for (let index = 0; index < 500; index += 1) phone.api.addLead({ notes: "क".repeat(2000) });
    const newestLead = phone.api.addLead({ createdAt: "2026-12-31T00:00:00Z" });
    phone.setOnline(true);
    await runTimers();
    phone.setOnline(false);

    await phone.restartApp();

    expect(Buffer.byteLength(storage.items.get("persist:leadCache"))).toBeLessThan(2_000_000);
    expect(phone.state.leadCache.leads.length).toBeGreaterThan(200);
    expect(phone.state.leadCache.leads[0]).toEqual(newestLead);
  });
});

describe("a new version", () => {
  function readWithSlices(phone, slices) {
    phone.killApp();
    return createPersistence({ ...PERSISTED_SLICES, ...slices }, phone.services).readState(
      phone.state,
    );
  }

  it("runs the migrations after the stored version, in order", async () => {
    const { phone, leadId } = await createPhoneWithEntry();
    const createMigration = (version) => (state) => ({
      ...state,
      applied: [...(state.applied ?? []), version],
    });
    const migrations = { 1: createMigration(1), 2: createMigration(2), 3: createMigration(3) };

    const { outbox } = await readWithSlices(phone, { outbox: { version: 3, migrations } });

    expect(outbox).toMatchObject({ entries: [{ id: leadId }], applied: [2, 3] });
  });

  it("treats a migration that throws as a failed read", async () => {
    const { phone } = await createPhoneWithEntry();

    const reading = readWithSlices(phone, {
      outbox: { version: 2, migrations: { 2: throwStorageError } },
    });

    await expect(reading).rejects.toThrow();
  });

  it("discards a cache of another version", async () => {
    const { phone } = await createPhoneWithEntry();

    const { summaryCache } = await readWithSlices(phone, {
      summaryCache: { version: 2, isCache: true },
    });

    expect(summaryCache.dashboard).toBeNull();
  });
});

it("deletes at start-up only the files that no entry or draft references", async () => {
  const { phone } = await createPhoneWithEntry();
  const { files } = phone.services;
  const values = { tyres: [{ photos: [createPhoto(files)] }] };
  await phone.store.dispatch(writeDraft({ ownerId: "expert-2", key: "sale:1", values }));
  const expectedNames = new Set(files.fileNames);
  createPhoto(files);

  await phone.restartApp();
  await runTimers();

  expect(files.fileNames).toEqual(expectedNames);
});

describe("a kill between a save and the deletion of its draft", () => {
  async function saveLeadFromDraft() {
    const phone = await createSignedInPhone({ isOnline: false });
    const values = { vehiclePhoto: createPhoto(phone.services.files) };
    await phone.store.dispatch(writeDraft({ ownerId: "expert-1", key: "lead", values }));
    return { phone, leadId: await phone.saveLead(values) };
  }

  it("does not restore the draft, from which the lead could be saved again", async () => {
    const { phone } = await saveLeadFromDraft();

    await phone.restartApp();

    expect(phone.state.drafts.items).toEqual([]);
  });

  it("still sends the lead with its photo", async () => {
    const { phone, leadId } = await saveLeadFromDraft();
    await phone.restartApp();
    await runTimers();

    phone.setOnline(true);
    await runTimers();

    expect(phone.createdIds).toEqual([leadId]);
  });
});
