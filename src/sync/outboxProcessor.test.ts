import {
  createSignedInPhone,
  MAX_BACKOFF_MS,
  runTimers,
  SERVER_ERROR,
} from "../../dev/testing/TestPhone";
import { entryErrorChanged } from "../store/outboxSlice";
import { syncRequested } from "../store/outboxStatusSlice";
import { discardEntry } from "../store/outboxThunks";
import { selectEntryStatus } from "./entryStatus";

/** Queues lead A, a follow-up on A and lead B, then reconnects with A's photo failing. */
async function queueBehindFailingPhoto(failure) {
  const phone = await createSignedInPhone({ isOnline: false });
  const firstLeadId = await phone.saveLead();
  const followUpId = await phone.saveFollowUp(firstLeadId);
  const secondLeadId = await phone.saveLead();
  const [failingName] = phone.services.files.fileNames;
  phone.api.setError("POST /media", ({ body }) =>
    body.file.name === failingName ? failure : null,
  );
  phone.setOnline(true);
  await runTimers();
  return { phone, firstLeadId, followUpId, secondLeadId };
}

function getPhases(phone) {
  return phone.entries.map((entry) => selectEntryStatus(phone.state, entry).phase);
}

const FILE_TOO_LARGE = { status: 413, code: "file_too_large" };

describe("order", () => {
  it("sends entries saved offline in sequence once the network returns", async () => {
    const phone = await createSignedInPhone({ isOnline: false });
    const leadId = await phone.saveLead();
    const ids = [
      leadId,
      await phone.saveFollowUp(leadId),
      await phone.saveLead(),
      await phone.saveSale(leadId),
    ];

    phone.setOnline(true);
    await runTimers();

    expect(phone.createdIds).toEqual(ids);
    expect(phone.entries).toEqual([]);
  });

  it("keeps order, backoff and the server's time when the clock reads 2031, then 1970", async () => {
    const phone = await createSignedInPhone();
    phone.api.setError("POST /leads", SERVER_ERROR);
    jest.setSystemTime(new Date("2031-01-01"));
    const leadId = await phone.saveLead();
    await runTimers();

    jest.setSystemTime(new Date("1970-01-02"));
    const followUpId = await phone.saveFollowUp(leadId);
    await runTimers(0);
    phone.api.setError("POST /leads", null);
    await runTimers(MAX_BACKOFF_MS);

    expect(phone.createdIds).toEqual([leadId, followUpId]);
    expect(phone.state.leadCache.leads[0].createdAt).toMatch(/^2026-/);
  });

  it("runs one processor when the background task drains during a foreground attempt", async () => {
    const phone = await createSignedInPhone();
    await phone.saveLead();

    await Promise.all([phone.runtime.drainOutbox(), phone.runtime.drainOutbox()]);

    expect(phone.api.getRequests("POST /media")).toHaveLength(1);
    expect(phone.entries).toEqual([]);
  });
});

describe("a failing entry", () => {
  it("is marked after a 413, and holds back only its own lead's entries", async () => {
    const { phone, secondLeadId } = await queueBehindFailingPhoto(FILE_TOO_LARGE);

    expect(phone.createdIds).toEqual([secondLeadId]);
    expect(getPhases(phone)).toEqual(["failed", "afterLead"]);
    expect(phone.entries[0].error.params.field).toBe("vehiclePhotoUrl");
  });

  it("is retried without limit after a 500, and holds back only its own lead's entries", async () => {
    const { phone, secondLeadId } = await queueBehindFailingPhoto(SERVER_ERROR);

    await runTimers(100 * MAX_BACKOFF_MS);

    expect(phone.createdIds).toEqual([secondLeadId]);
    expect(getPhases(phone)).toEqual(["retrying", "afterLead"]);
    expect(phone.api.getRequests("POST /media").length).toBeGreaterThan(100);
  });

  it("is sent, before its follow-up, once it is fixed", async () => {
    const { phone, firstLeadId, followUpId, secondLeadId } =
      await queueBehindFailingPhoto(FILE_TOO_LARGE);

    await phone.saveLead({}, firstLeadId);
    await runTimers();

    expect(phone.createdIds).toEqual([secondLeadId, firstLeadId, followUpId]);
  });

  it("is sent again on Retry", async () => {
    const { phone } = await queueBehindFailingPhoto(FILE_TOO_LARGE);
    phone.api.setError("POST /media", null);

    phone.store.dispatch(entryErrorChanged({ id: phone.entries[0].id, error: null }));
    phone.store.dispatch(syncRequested());
    await runTimers();

    expect(phone.createdIds).toHaveLength(3);
  });

  it("is discarded with its follow-up and its photo", async () => {
    const { phone } = await queueBehindFailingPhoto(FILE_TOO_LARGE);

    await phone.store.dispatch(discardEntry(phone.entries[0]));

    expect(phone.entries).toEqual([]);
    expect(phone.services.files.fileNames.size).toBe(0);
  });

  it("stops holding back the outbox when it is discarded during a stalled upload", async () => {
    const { phone, secondLeadId } = await queueBehindFailingPhoto("no_response");

    await phone.store.dispatch(discardEntry(phone.entries[0]));
    await runTimers();

    expect(phone.createdIds).toEqual([secondLeadId]);
  });

  it("keeps a sale's data, files and reason when its lead was reallotted", async () => {
    const phone = await createSignedInPhone({ isOnline: false });
    await phone.saveSale(phone.api.addLead().id, { quantity: 2, photosPerTyre: 1 });
    phone.api.setError("POST /sales", { status: 404, code: "lead_reallotted" });

    phone.setOnline(true);
    await runTimers();
    await phone.restartApp();
    await runTimers();

    expect(phone.entries).toMatchObject([
      { error: { code: "lead_reallotted" }, input: { quantity: 2, invoiceNumber: "INV-1042" } },
    ]);
    expect(phone.services.files.fileNames.size).toBe(3);
    expect(phone.api.getRequests("POST /sales")).toHaveLength(1);
  });
});

describe("retries", () => {
  it("creates one record when the response is lost after the commit", async () => {
    const phone = await createSignedInPhone();
    phone.api.setError("POST /leads", "lost_response");
    const leadId = await phone.saveLead();
    await runTimers(0);

    phone.api.setError("POST /leads", null);
    await runTimers();

    const [original, replay] = phone.api.getRequests("POST /leads");
    expect(replay.body).toEqual(original.body);
    expect(phone.createdIds).toEqual([leadId]);
    expect(phone.entries).toEqual([]);
  });

  describe.each(["POST /media", "POST /leads"])("of %s", (route) => {
    it.each([
      ["a network error", "network_error"],
      ["a 429", { status: 429, code: "upload_quota_exceeded" }],
      ["a 503", { status: 503, code: "service_unavailable" }],
      ["a captive portal's 200 with HTML", "captive_portal"],
      [
        "a captive portal's 200 with JSON",
        { status: 200, contentType: "application/json", text: "{}" },
      ],
      ["a proxy's 204", { status: 204, contentType: "", text: "" }],
      ["a proxy's 401", { status: 401, contentType: "text/html", text: "<html>" }],
      ["a proxy's 403", { status: 403, contentType: "text/html", text: "<html>" }],
      ["a proxy's 408", { status: 408, contentType: "text/html", text: "<html>" }],
    ])("continue after %s", async (_name, failure) => {
      const phone = await createSignedInPhone();
      phone.api.setError(route, failure);
      const leadId = await phone.saveLead();
      await runTimers();
      expect(getPhases(phone)).toEqual(["retrying"]);

      phone.api.setError(route, null);
      await runTimers(MAX_BACKOFF_MS);

      expect(phone.createdIds).toEqual([leadId]);
    });
  });

  it("back off for the whole outbox during an outage", async () => {
    const phone = await createSignedInPhone({ isOnline: false });
    for (let index = 0; index < 50; index += 1) await phone.saveLead();
    phone.api.setError("*", SERVER_ERROR);

    phone.setOnline(true);
    await runTimers(MAX_BACKOFF_MS);

    expect(phone.api.getRequests("POST /media").length).toBeLessThan(10);
  });
});

describe("users", () => {
  it("neither shows nor sends a user's entries while another user is signed in", async () => {
    const phone = await createSignedInPhone({ isOnline: false });
    await phone.saveLead();
    await phone.signOut();

    phone.setOnline(true);
    await phone.signIn({ id: "expert-2" });

    expect(phone.entries).toEqual([]);
    expect(phone.api.getRequests("POST /media")).toEqual([]);
  });

  it("sends a user's entries when that user returns after another", async () => {
    const phone = await createSignedInPhone({ isOnline: false });
    const ids = [await phone.saveLead(), await phone.saveLead()];
    await phone.signOut();
    phone.setOnline(true);
    await phone.signIn({ id: "expert-2" });
    await phone.restartApp();
    await phone.signOut();

    await phone.signIn({ id: "expert-1" });

    expect([...phone.api.database.leads.values()]).toMatchObject(
      ids.map((id) => ({ id, expertId: "expert-1" })),
    );
  });

  it("pauses when the token expired offline, and resumes after the next sign-in", async () => {
    const phone = await createSignedInPhone({ isOnline: false });
    const leadId = await phone.saveLead();
    phone.api.database.tokens.clear();
    phone.setOnline(true);
    await runTimers(MAX_BACKOFF_MS);
    expect(phone.state.outbox.entries).toMatchObject([{ id: leadId, error: null }]);

    await phone.signIn();

    expect(phone.createdIds).toEqual([leadId]);
  });
});
