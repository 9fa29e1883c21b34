import {
  createSignedInPhone,
  MAX_BACKOFF_MS,
  runTimers,
  SERVER_ERROR,
} from "../../dev/testing/TestPhone";
import { MINUTE_MS } from "../utils/dates";
import { selectEntryStatus } from "./entryStatus";

function getUploadedNames(phone) {
  return phone.api.getRequests("POST /media").map(({ body }) => body.file.name);
}

it("uploads a photo from the new document directory after its path changed", async () => {
  const phone = await createSignedInPhone({ isOnline: false });
  const leadId = await phone.saveLead();
  phone.services.files.directoryUri = "file:///new-container/attachments";

  await phone.restartApp();
  phone.setOnline(true);
  await runTimers();

  const [{ body }] = phone.api.getRequests("POST /media");
  expect(await body.file.text()).toMatch("file:///new-container/attachments/");
  expect(phone.createdIds).toEqual([leadId]);
});

it("keeps a lead whose photo file is missing, with an error on the photo field", async () => {
  const phone = await createSignedInPhone({ isOnline: false });
  await phone.saveLead({ customerName: "Salim Shaikh" });
  phone.services.files.fileNames.clear();

  phone.setOnline(true);
  await runTimers();

  expect(phone.entries).toMatchObject([
    {
      input: { customerName: "Salim Shaikh" },
      error: { code: "file_missing", params: { field: "vehiclePhotoUrl" } },
    },
  ]);
});

it("does not send photos 1 to 29 again after the connection drops at photo 30 of 40", async () => {
  const phone = await createSignedInPhone();
  phone.api.setError("POST /media", () =>
    getUploadedNames(phone).length === 30 ? "network_error" : null,
  );
  const saleId = await phone.saveSale(phone.api.addLead().id, { quantity: 10, photosPerTyre: 4 });
  const fileNames = [...phone.services.files.fileNames];
  await runTimers(0);

  await phone.restartApp();
  await runTimers();

  expect(getUploadedNames(phone)).toEqual([...fileNames.slice(0, 30), ...fileNames.slice(29)]);
  expect(phone.createdIds).toEqual([saleId]);
});

it("keeps an uploaded file until its record is confirmed", async () => {
  const phone = await createSignedInPhone();
  phone.api.setError("POST /leads", SERVER_ERROR);
  await phone.saveLead();
  await runTimers();
  expect(phone.services.files.fileNames.size).toBe(1);

  phone.api.setError("POST /leads", null);
  await runTimers(MAX_BACKOFF_MS);

  expect(phone.services.files.fileNames.size).toBe(0);
});

it("uploads a file again when the server no longer has it", async () => {
  const phone = await createSignedInPhone();
  phone.api.setError("POST /leads", "network_error");
  const leadId = await phone.saveLead();
  await runTimers(0);

  phone.api.database.mediaUrls.clear();
  phone.api.setError("POST /leads", null);
  await runTimers();

  expect(getUploadedNames(phone)).toHaveLength(2);
  expect(phone.createdIds).toEqual([leadId]);
});

it("marks an entry whose file is neither on the server nor on the phone", async () => {
  const phone = await createSignedInPhone();

  await phone.saveLead({ vehiclePhoto: { file: null, url: "/media/deleted.jpg" } });
  await runTimers();

  expect(phone.entries[0].error.code).toBe("media_not_found");
});

it("aborts and repeats an upload that makes no progress", async () => {
  const phone = await createSignedInPhone();
  phone.api.setError("POST /media", "no_response");
  const leadId = await phone.saveLead();
  await runTimers();

  phone.api.setError("POST /media", null);
  await runTimers(5 * MINUTE_MS);

  expect(phone.createdIds).toEqual([leadId]);
});

it("waits for an upload whose reported bytes take 100 s to leave the socket's buffer", async () => {
  const phone = await createSignedInPhone();
  phone.api.setResponse(
    "POST /media",
    () => new Promise((resolve) => setTimeout(resolve, 100_000, { url: "/media/vehicle.jpg" })),
  );

  const leadId = await phone.saveLead();
  await runTimers(2 * MINUTE_MS);

  expect(phone.createdIds).toEqual([leadId]);
});

it("reports progress across all of an entry's files", async () => {
  const phone = await createSignedInPhone();
  phone.api.setError("POST /media", () =>
    getUploadedNames(phone).length === 2 ? "no_response" : null,
  );

  await phone.saveSale(phone.api.addLead().id, { photosPerTyre: 1 });
  await runTimers();

  expect(selectEntryStatus(phone.state, phone.entries[0])).toEqual({
    phase: "uploading",
    uploadPercent: 75,
  });
});

it("does not finish an entry under the next user's token after a sign-out during its upload", async () => {
  const phone = await createSignedInPhone();
  phone.api.setResponse("POST /media", async () => {
    await phone.signOut();
    await phone.signIn({ id: "expert-2" });
    return { url: "/media/vehicle.jpg" };
  });

  await phone.saveLead();
  await phone.runtime.drainOutbox();

  expect(phone.api.getRequests("POST /leads")).toEqual([]);
  expect(phone.state.outbox.entries).toMatchObject([{ userId: "expert-1", error: null }]);
});
