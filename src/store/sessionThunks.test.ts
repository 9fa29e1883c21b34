import { HttpError } from "../../dev/api/routing";
import { createSignedInPhone, runTimers, TestPhone } from "../../dev/testing/TestPhone";
import { generatedApi } from "../api/generated";
import { DAY_MS } from "../utils/dates";
import { selectDraftOwnerId, selectDraftValues, writeDraft } from "./draftsSlice";
import { languageSelected } from "./preferencesSlice";
import { completeSignIn, deleteAccount } from "./sessionThunks";

async function verifyPhoneNumber({ store, runtime }, phoneNumber) {
  await runtime.start();
  const otpVerification = { phone: phoneNumber, code: "123456" };
  const { data } = await store.dispatch(
    generatedApi.endpoints.verifyOtp.initiate({ otpVerification }),
  );
  if (data) await store.dispatch(completeSignIn(data));
}

function saveDraft(phone, values) {
  const ownerId = selectDraftOwnerId(phone.state);
  return phone.store.dispatch(writeDraft({ ownerId, key: "form", values }));
}

describe("start-up", () => {
  it("restores the session offline", async () => {
    const phone = await createSignedInPhone({ isOnline: false });

    await phone.restartApp();
    await runTimers();

    expect(phone.state.session).toMatchObject({ phase: "signed_in", account: { id: "expert-1" } });
    expect(phone.services.crashReporter.user).toEqual({ id: "expert-1", role: "expert" });
  });

  it("ignores a token that outlived the app's storage", async () => {
    const phone = await createSignedInPhone();
    phone.services.keyValueStorage.items.clear();

    await phone.restartApp();

    expect(phone.state.session).toMatchObject({ phase: "signed_out", token: null });
  });

  it.each([2 * DAY_MS, -2 * DAY_MS])(
    "renews the token after the clock moved %d ms",
    async (offsetMs) => {
      const phone = await createSignedInPhone();
      const previousToken = phone.services.tokenStorage.token;
      phone.killApp();
      jest.setSystemTime(Date.now() + offsetMs);

      await phone.runtime.start();
      await runTimers();

      expect(phone.services.tokenStorage.token).not.toBe(previousToken);
      expect(phone.services.tokenStorage.token).toBe(phone.state.session.token);
    },
  );
});

it("keeps the token out of key-value storage", async () => {
  const { services } = await createSignedInPhone();

  const storedText = [...services.keyValueStorage.items.values()].join();

  expect(storedText).not.toContain(services.tokenStorage.token);
});

describe("sign-out", () => {
  it("clears the token, cached data, images and crash report user", async () => {
    const phone = new TestPhone();
    phone.api.addLead({ customerName: "Gurpreet Singh" });
    await phone.signIn();

    await phone.signOut();

    const { keyValueStorage, tokenStorage, imageCache, crashReporter } = phone.services;
    expect([...keyValueStorage.items.values()].join()).not.toMatch(/Gurpreet|Ramesh|balance/);
    expect(tokenStorage.token).toBeNull();
    expect(imageCache.clearCount).toBe(1);
    expect(crashReporter.user).toBeNull();
  });

  it("revokes the token", async () => {
    const phone = await createSignedInPhone();

    await phone.signOut();

    expect(phone.api.database.tokens.size).toBe(0);
  });

  it("discards a renewed token that arrives during the next user's session", async () => {
    const phone = await createSignedInPhone({ isOnline: false });
    phone.api.setResponse(
      "POST /auth/token",
      () => new Promise((resolve) => setTimeout(resolve, 2_000, { token: "renewed" })),
    );
    jest.setSystemTime(Date.now() + 2 * DAY_MS);
    phone.setOnline(true);

    await phone.signOut();
    await phone.signIn({ id: "expert-2" });

    expect(phone.api.getRequests("POST /auth/token")).toHaveLength(1);
    expect(phone.api.database.tokens.get(phone.services.tokenStorage.token)).toBe("expert-2");
  });

  it("discards a response that arrives afterwards", async () => {
    const phone = new TestPhone();
    const getDashboard = phone.api.routes["GET /dashboard"];
    phone.api.setResponse(
      "GET /dashboard",
      () => new Promise((resolve) => setTimeout(resolve, 8_000, getDashboard())),
    );
    await phone.signIn();

    await phone.signOut();
    await runTimers();

    expect(phone.state.summaryCache.dashboard).toBeNull();
  });
});

describe("a 401", () => {
  it("disables the session of an inactive user and keeps the outbox", async () => {
    const phone = await createSignedInPhone();
    phone.api.database.accounts.get("expert-1").status = "inactive";

    await phone.saveLead();
    await runTimers();

    expect(phone.state.session).toMatchObject({
      phase: "disabled",
      supportContact: "support@example.com",
    });
    expect(phone.state.outbox.entries).toMatchObject([{ error: null }]);
  });

  it("that arrives after the next sign-in leaves the new session", async () => {
    const phone = await createSignedInPhone();
    const error = new HttpError(401, "invalid_token");
    phone.api.setResponse(
      "POST /auth/sign-out",
      () => new Promise((_resolve, reject) => setTimeout(reject, 2_000, error)),
    );

    await phone.signOut();
    await phone.signIn({ id: "expert-2" });

    expect(phone.state.session.phase).toBe("signed_in");
  });

  it("for another token leaves the current session", async () => {
    const phone = await createSignedInPhone();

    const signingIn = phone.store.dispatch(completeSignIn({ token: "revoked", status: "active" }));

    await expect(signingIn).rejects.toMatchObject({ code: "invalid_token" });
    expect(phone.state.session.phase).toBe("signed_in");
  });
});

it("sends a language chosen offline once the network returns", async () => {
  const phone = await createSignedInPhone({ isOnline: false });
  phone.store.dispatch(languageSelected("ta"));
  await runTimers();
  await phone.restartApp();

  phone.setOnline(true);
  await runTimers();

  expect(phone.api.database.accounts.get("expert-1").languageCode).toBe("ta");
});

it("shows an unregistered number's draft to that number only", async () => {
  const phone = new TestPhone();
  await verifyPhoneNumber(phone, "+919000000001");
  await saveDraft(phone, { shopName: "Patil Tyre Works" });
  await phone.signOut();

  await verifyPhoneNumber(phone, "+919000000002");
  expect(selectDraftValues(phone.state, "form")).toBeUndefined();

  await verifyPhoneNumber(phone, "+919000000001");
  await phone.restartApp();
  expect(selectDraftValues(phone.state, "form")).toEqual({ shopName: "Patil Tyre Works" });
});

it("deletes the entries, drafts and files of a deleted account only", async () => {
  const phone = await createSignedInPhone();
  phone.api.setError("POST /media", "network_error");
  const otherUsersLeadId = await phone.saveLead();
  await phone.signIn({ id: "expert-2" });
  await phone.saveLead();
  await saveDraft(phone, { customerName: "Anita" });

  await phone.store.dispatch(deleteAccount());

  expect(phone.state.outbox.entries).toMatchObject([{ id: otherUsersLeadId }]);
  expect(phone.state.drafts.items).toEqual([]);
  expect(phone.services.files.fileNames.size).toBe(1);
});
