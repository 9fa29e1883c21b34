import { renderDataHook, runAction } from "../../dev/testing/renderDataHook";
import { createSignedInPhone } from "../../dev/testing/TestPhone";
import { useShareCsvMutation } from "./fileApi";

async function shareLedger(phone) {
  const { result } = await renderDataHook(phone, useShareCsvMutation);
  const [shareCsv] = result.current;
  return runAction(() => shareCsv({ url: "/reports/ledger", params: {}, fileName: "ledger.csv" }));
}

it("shares a CSV file with its byte order mark", async () => {
  const phone = await createSignedInPhone();
  phone.api.setResponse("GET /reports/ledger", "\uFEFFa");

  await shareLedger(phone);

  expect([...phone.services.fileSharing.sharedFiles.get("ledger.csv")]).toEqual([
    0xef, 0xbb, 0xbf, 0x61,
  ]);
});

it.each([
  ["invalid_date_range", { status: 422, code: "invalid_date_range" }],
  ["invalid_response", "captive_portal"],
])("shares nothing and reports %s", async (expectedCode, failure) => {
  const phone = await createSignedInPhone();
  phone.api.setError("GET /reports/ledger", failure);

  const { error } = await shareLedger(phone);

  expect(error.code).toBe(expectedCode);
  expect(phone.services.fileSharing.sharedFiles.size).toBe(0);
});
