import inputCases from "../../../fixtures/input-cases.json";
import { applyLanguage } from "../../i18n/i18n";
import { toServerAttachment } from "../attachments";
import type { SaleFormValues } from "./saleFormValues";
import { createSaleSchema } from "./saleSchema";

const PHOTO = toServerAttachment("/media/tyre.jpg");
const INVOICE = toServerAttachment("/media/invoice.pdf");
const APPROVED_SERIAL = "K7A2290988";

function buildTyre(serial: string, photos = [] as (typeof PHOTO)[]) {
  return { serial, photos };
}

function parseSale(overrides: Partial<SaleFormValues>) {
  const { tyres = [buildTyre("K7A2291045")] } = overrides;
  const { data, error } = createSaleSchema((serial) => serial === APPROVED_SERIAL).safeParse({
    isBrandTyre: true,
    quantity: tyres.length,
    tyres,
    invoiceNumber: "ST/26-27/0412",
    invoiceDate: "2026-03-31",
    amount: "8400",
    invoiceFile: INVOICE,
    ...overrides,
  });
  const issues = error?.issues ?? [];
  return {
    data,
    errors: Object.fromEntries(issues.map(({ path, message }) => [path.join("."), message])),
  };
}

beforeEach(() => {
  applyLanguage("en");
  // 00:15 on 1 April in India.
  jest.useFakeTimers({ now: Date.parse("2026-03-31T18:45:00Z") });
});

describe("tyre proof", () => {
  test("is required on each tyre", () => {
    const { errors } = parseSale({ tyres: [buildTyre("K7A2291045"), buildTyre("")] });
    expect(errors).toEqual({ "tyres.1.serial": "Add a serial number or a photo." });
  });

  test("may be photos without a serial", () => {
    const { data } = parseSale({ tyres: [buildTyre(" ", [PHOTO])] });
    expect(data?.tyres).toEqual([{ serial: null, photos: [PHOTO] }]);
  });

  test("with a malformed serial is invalid even with a photo", () => {
    const { errors } = parseSale({ tyres: [buildTyre("K417", [PHOTO])] });
    expect(errors).toEqual({ "tyres.0.serial": expect.stringContaining("8 to 20") });
  });

  test("beyond the quantity is neither validated nor submitted", () => {
    const { data } = parseSale({ quantity: 1, tyres: [buildTyre("K7A2291045"), buildTyre("K4")] });
    expect(data?.tyres).toEqual([buildTyre("K7A2291045")]);
  });
});

describe("a serial", () => {
  test.each(inputCases.serial)("$input is submitted as $expected", ({ input, expected }) => {
    const { data, errors } = parseSale({ tyres: [buildTyre(input)] });
    expect(data?.tyres[0]?.serial ?? null).toBe(expected);
    expect(Object.keys(errors)).toEqual(expected === null ? ["tyres.0.serial"] : []);
  });

  test("repeated in another spelling is named on the later tyre", () => {
    const { errors } = parseSale({ tyres: [buildTyre("K7A2291045"), buildTyre("k7a-229 1045")] });
    expect(errors).toEqual({
      "tyres.1.serial": expect.stringContaining("K7A2291045 is entered twice"),
    });
  });

  test("known to be on an approved sale is named with the DOT hint", () => {
    const { errors } = parseSale({ tyres: [buildTyre(APPROVED_SERIAL.toLowerCase())] });
    expect(errors["tyres.0.serial"]).toMatch(/K7A2290988 is already on an approved sale.*DOT code/);
  });
});

describe("the invoice", () => {
  test.each(inputCases.amount)("amount $input is submitted as $expected", ({ input, expected }) => {
    const { data, errors } = parseSale({ amount: input });
    expect(data?.amount ?? null).toBe(expected);
    expect(Object.keys(errors)).toEqual(expected === null ? ["amount"] : []);
  });

  test("amount may not exceed the server's limit", () => {
    expect(Object.keys(parseSale({ amount: "10000000000" }).errors)).toEqual(["amount"]);
  });

  test("date may be today in India while UTC is still on the previous day", () => {
    expect(parseSale({ invoiceDate: "2026-04-01" }).errors).toEqual({});
  });

  test("date may not be in the future", () => {
    expect(parseSale({ invoiceDate: "2026-04-02" }).errors).toEqual({
      invoiceDate: "The invoice date cannot be after today.",
    });
  });
});

test("an empty form reports all of its errors at once", () => {
  const { errors } = parseSale({
    tyres: [buildTyre("")],
    invoiceNumber: "",
    amount: "",
    invoiceFile: null,
  });
  expect(Object.keys(errors)).toEqual(["tyres.0.serial", "invoiceNumber", "amount", "invoiceFile"]);
});
