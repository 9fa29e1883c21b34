import { buildLead } from "../../../dev/api/factories";
import { applyLanguage } from "../../i18n/i18n";
import { toSyncedItem } from "../../sync/records";
import {
  buildTyreValues,
  EMPTY_LEAD_VALUES,
  getChangedFields,
  type LeadFormValues,
  leadSchema,
  toLeadFormValues,
} from "./leadForm";

const lead = toSyncedItem(buildLead());

beforeAll(() => applyLanguage("en"));

function parseValues(overrides: Partial<LeadFormValues>) {
  return leadSchema.parse({ ...toLeadFormValues(lead), ...overrides });
}

test("an empty form has an error on each required field", () => {
  const issues = leadSchema.safeParse(EMPTY_LEAD_VALUES).error?.issues;
  expect(issues?.flatMap(({ path }) => path)).toEqual([
    "customerName",
    "customerPhone",
    "vehicleType",
    "regNumber",
    "vehiclePhoto",
    "category",
  ]);
});

test.each([
  ["", null],
  ["0", 0],
])("the tread text %j is saved as %p", (treadMm, expected) => {
  const { tyreConditions } = parseValues({
    tyreConditions: [{ position: "front", condition: "worn", treadMm }],
  });
  expect(tyreConditions[0]?.treadMm).toBe(expected);
});

test("a stored tread depth of 0 is shown as 0, not as empty", () => {
  const tyreConditions = lead.tyreConditions.map((tyre) => ({ ...tyre, treadMm: 0 }));
  expect(toLeadFormValues({ ...lead, tyreConditions }).tyreConditions[0]?.treadMm).toBe("0");
});

test("another layout keeps the tyres whose positions it shares", () => {
  const tyres = buildTyreValues("truck", 6, toLeadFormValues(lead).tyreConditions);
  expect(tyres.map(({ condition }) => condition)).toEqual(["worn", "good", null, null, null, null]);
});

describe("getChangedFields", () => {
  test("ignores a value retyped in another format", () => {
    expect(getChangedFields(lead, parseValues({ regNumber: "mh-12 ab 1234" }))).toEqual({});
  });

  test("ignores the order in which the server lists the tyres", () => {
    const original = { ...lead, tyreConditions: [...lead.tyreConditions].reverse() };
    expect(getChangedFields(original, parseValues({}))).toEqual({});
  });

  test("returns null for a cleared optional field", () => {
    expect(getChangedFields(lead, parseValues({ makeModel: " " }))).toEqual({ makeModel: null });
  });
});
