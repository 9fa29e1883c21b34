import type * as Api from "../../src/api/generated";
import { generateId } from "./factories";
import { SUPPORT, type FakeDatabase } from "./FakeDatabase";
import { getPage, storeRecord, updateRecord, type FakeRequest, type Routes } from "./routing";

/** Routes that need no token. Any code verifies. */
export function createPublicRoutes(database: FakeDatabase): Routes {
  return {
    "GET /health": (): Api.Health => ({ status: "ok" }),
    "HEAD /health": () => undefined,
    "GET /support": () => SUPPORT,
    "POST /auth/otp/request": (): Api.OtpRequestResult => ({
      resendAfterSeconds: 30,
      remainingResendCount: 3,
    }),
    "POST /auth/otp/verify": ({ body }: FakeRequest<Api.OtpVerification>): Api.SignInResult => {
      const account = [...database.accounts.values()].find(({ phone }) => phone === body.phone);
      if (account) return database.signIn(account);
      return { token: database.issueToken(null), role: null, status: "unregistered" };
    },
  };
}

export function createAccountRoutes(database: FakeDatabase): Routes {
  const { accounts } = database;

  function storeRegistration(expertId: string, input: Api.RegistrationInput): Partial<Api.Account> {
    const shop = storeRecord(database.registrations, {
      secondaryPhone: null,
      locationAccuracyM: null,
      isLocationManual: false,
      ...input,
      id: `shop-of-${expertId}`,
      expertId,
      phone: "+919876543210",
      status: "pending",
      rejectionReason: null,
      submittedAt: database.readClock(),
    });
    return { id: expertId, name: input.ownerName, status: "pending", shop };
  }

  return {
    "POST /auth/token": ({ account }): Api.RenewedToken => ({
      token: database.issueToken(account.id),
    }),
    "POST /auth/sign-out": ({ token }) => void database.tokens.delete(token ?? ""),
    "GET /me": ({ account }) => account,
    "PATCH /me": ({ account, body }) => updateRecord(accounts, account.id, body),
    "DELETE /me": ({ account }) => void accounts.delete(account.id),
    "POST /registrations": ({ body }) =>
      database.signIn(storeRegistration(generateId("expert"), body)),
    "PUT /registrations/me": ({ account, body }) =>
      updateRecord(accounts, account.id, storeRegistration(account.id, body)),
    "POST /media": ({ body }: FakeRequest<{ file: File }>): Api.UploadResult => {
      const extension = body.file.type === "application/pdf" ? "pdf" : "jpg";
      const url = `/media/${generateId("upload")}.${extension}`;
      database.mediaUrls.add(url);
      return { url };
    },
    "GET /notifications": (): Api.NotificationPage => ({ ...getPage([]), unreadCount: 0 }),
    "POST /notifications/acknowledgements": () => undefined,
    "POST /notifications/reads": () => undefined,
    "POST /devices": () => undefined,
    "GET /reminders": () => getPage([]),
  };
}
