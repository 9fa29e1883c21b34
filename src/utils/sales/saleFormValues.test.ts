import type { ApiError } from "../../api/apiError";
import { toServerAttachment } from "../attachments";
import { getErrorFieldName, MAX_QUANTITY, toSaleFormValues } from "./saleFormValues";

const FIRST_PHOTO = toServerAttachment("/media/first.jpg");
const SECOND_PHOTO = toServerAttachment("/media/second.jpg");
const SALE = {
  isBrandTyre: true,
  quantity: 1,
  tyres: [{ serial: null, photos: [FIRST_PHOTO, SECOND_PHOTO] }],
  invoiceNumber: "ST/0412",
  invoiceDate: "2026-03-31",
  amount: 8400,
  invoiceFile: toServerAttachment("/media/invoice.pdf"),
};

function buildFileError(field: string): ApiError {
  return { status: null, code: "file_missing", params: { field } };
}

describe("toSaleFormValues", () => {
  test("pads the tyres so that the quantity can be raised", () => {
    const { tyres } = toSaleFormValues(SALE);
    expect(tyres.slice(1)).toEqual(Array(MAX_QUANTITY - 1).fill({ serial: "", photos: [] }));
  });

  test.each([
    [8400, "8400"],
    [125000.5, "125000.50"],
  ])("shows amount %p as %p", (amount, expected) => {
    expect(toSaleFormValues({ ...SALE, amount }).amount).toBe(expected);
  });

  test("omits only the tyre photo that the error names", () => {
    const values = toSaleFormValues(SALE, buildFileError("tyres.0.photoUrls.0"));
    expect(values.tyres[0]?.photos).toEqual([SECOND_PHOTO]);
    expect(values.invoiceFile).toEqual(SALE.invoiceFile);
  });

  test("omits the invoice file that the error names", () => {
    expect(toSaleFormValues(SALE, buildFileError("invoiceFileUrl")).invoiceFile).toBeNull();
  });
});

test.each([
  ["tyres.1.serial", "tyres.1.serial"],
  ["tyres.9.photoUrls.3", "tyres.9.serial"],
  ["tyres.0.photos", "tyres.0.serial"],
  ["invoiceFileUrl", "invoiceFile"],
  ["amount", "amount"],
])("an error about %s is displayed on %s", (path, expected) => {
  expect(getErrorFieldName(path)).toBe(expected);
});
