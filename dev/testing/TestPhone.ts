import type { Account } from "../../src/api/generated";
import { createRuntime } from "../../src/runtime";
import { selectOutboxEntries } from "../../src/store/outboxSlice";
import { saveEntry } from "../../src/store/outboxThunks";
import { completeSignIn, signOut } from "../../src/store/sessionThunks";
import type { FollowUpInput, LeadInput } from "../../src/sync/outboxEntry";
import { FakeApi } from "../api/FakeApi";
import { buildFollowUpContent, buildLeadContent, buildSaleContent } from "../api/inputFactories";
import { createFakeServices } from "../fakes/createFakeServices";
import { startFakeClock } from "./fakeClock";

export const SERVER_ERROR = { status: 500, code: "internal_error" } as const;
export const MAX_BACKOFF_MS = 60_000;

beforeEach(startFakeClock);
afterEach(() => jest.clearAllTimers());

/** Runs pending requests and timers. The default covers a refetch and a write of the cache. */
export async function runTimers(durationMs = 5_000) {
  await jest.advanceTimersByTimeAsync(durationMs);
}

/** Once `process` is killed, the methods of `service` have no effect and never return. */
function bindToProcess<Service extends object>(service: Service, process: { isRunning: boolean }) {
  return new Proxy(service, {
    get: (target, name) =>
      process.isRunning ? target[name].bind(target) : () => new Promise(() => {}),
  });
}

/** The data layer without React, on fake services and the in-memory API. */
export class TestPhone {
  readonly api = new FakeApi();
  readonly services = createFakeServices(this.api.transport);
  private process = { isRunning: true };
  runtime = this.launchRuntime();

  get store() {
    return this.runtime.store;
  }

  get state() {
    return this.store.getState();
  }

  get entries() {
    return selectOutboxEntries(this.state);
  }

  /** The IDs of the records that the server has created, in commit order. */
  get createdIds() {
    return [...this.api.database.creations.keys()];
  }

  async signIn(account: Partial<Account> = {}) {
    await this.runtime.start();
    await this.store.dispatch(completeSignIn(this.api.signIn(account)));
    await runTimers();
  }

  async signOut() {
    await this.store.dispatch(signOut());
  }

  setOnline(isOnline: boolean) {
    this.services.connectivity.setOnline(isOnline);
  }

  /** Kills the app, which loses every write that was only scheduled. */
  killApp() {
    this.process.isRunning = false;
    this.runtime.stop();
    jest.clearAllTimers();
    this.process = { isRunning: true };
    this.runtime = this.launchRuntime();
  }

  private launchRuntime() {
    return createRuntime({
      ...this.services,
      files: bindToProcess(this.services.files, this.process),
      keyValueStorage: bindToProcess(this.services.keyValueStorage, this.process),
      tokenStorage: bindToProcess(this.services.tokenStorage, this.process),
    });
  }

  async restartApp() {
    this.killApp();
    await this.runtime.start();
  }

  saveLead(overrides: Partial<LeadInput> = {}, replacedId?: string) {
    return this.store.dispatch(
      saveEntry(buildLeadContent(this.services.files, overrides), replacedId),
    );
  }

  saveFollowUp(leadId: string, overrides: Partial<FollowUpInput> = {}) {
    return this.store.dispatch(saveEntry(buildFollowUpContent(leadId, overrides)));
  }

  saveSale(leadId: string, size?: Parameters<typeof buildSaleContent>[2]) {
    return this.store.dispatch(saveEntry(buildSaleContent(this.services.files, leadId, size)));
  }
}

export async function createSignedInPhone({ isOnline = true } = {}) {
  const phone = new TestPhone();
  await phone.signIn();
  phone.setOnline(isOnline);
  return phone;
}

export function throwStorageError() {
  throw new Error("disk I/O error");
}
