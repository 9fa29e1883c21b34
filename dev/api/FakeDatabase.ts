import type * as Api from "../../src/api/generated";
import { buildAccount, CREATED_AT, generateId } from "./factories";
import { HttpError, storeRecord, type FakeRequest } from "./routing";

export class FakeDatabase {
  readonly accounts = new Map<string, Api.Account>();
  /** The account ID of each valid token; null for a registration token. */
  readonly tokens = new Map<string, string | null>();
  readonly mediaUrls = new Set(["/media/vehicle.jpg", "/media/invoice.jpg"]);
  readonly leads = new Map<string, Api.LeadDetail>();
  readonly sales = new Map<string, Api.SaleDetail>();
  readonly registrations = new Map<string, Api.Registration>();
  readonly users = new Map<string, Api.UserDetail>();
  readonly territories = new Map<string, Api.TerritoryDetail>();
  readonly dealerMappings = new Map<string, Api.DealerMappingDetail>();
  /** By record ID and in commit order, each request that created a lead, follow-up or sale. */
  readonly creations = new Map<string, { authorId: string; body: object; record: unknown }>();
  private clockMs = Date.parse(CREATED_AT);

  /** The server's clock. It ignores the device's, and advances a second per reading. */
  readClock(): string {
    this.clockMs += 1000;
    return new Date(this.clockMs).toISOString();
  }

  issueToken(accountId: string | null): string {
    const token = generateId("token");
    this.tokens.set(token, accountId);
    return token;
  }

  signIn(overrides: Partial<Api.Account>): Api.SignInResult {
    const { id, role, status } = storeRecord(this.accounts, buildAccount(overrides));
    if (status === "inactive") throw createInactiveError();
    return { token: this.issueToken(id), role, status };
  }

  checkMedia(url: string, field: string): void {
    if (!this.mediaUrls.has(url)) throw new HttpError(422, "media_not_found", { field });
  }

  /** Like the server, answers a replay with the stored record and other content with a 409. */
  createOnce<Item>({ body, account }: FakeRequest<{ id: string }>, createRecord: () => Item): Item {
    const creation = this.creations.get(body.id) ?? {
      authorId: account.id,
      body,
      record: createRecord(),
    };
    if (
      creation.authorId !== account.id ||
      JSON.stringify(creation.body) !== JSON.stringify(body)
    ) {
      throw new HttpError(409, "id_conflict");
    }
    this.creations.set(body.id, creation);
    return creation.record as Item;
  }
}

export const SUPPORT: Api.Support = { supportContact: "support@example.com" };

export function createInactiveError(): HttpError {
  return new HttpError(401, "inactive", SUPPORT);
}
