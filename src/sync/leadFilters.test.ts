import { buildLead } from "../../dev/api/factories";
import inputCases from "../../fixtures/input-cases.json";
import { createLeadPredicate } from "./leadFilters";

beforeEach(() => void jest.useFakeTimers({ now: new Date("2026-06-15T19:00:00Z") }));

it.each(inputCases.search)(
  "search for $query in $stored gives $expected",
  ({ stored, query, expected }) => {
    const lead = buildLead({ customerName: stored, customerPhone: "", regNumber: "" });

    expect(createLeadPredicate({ search: query })(lead)).toBe(expected);
  },
);

it.each([
  [{ search: "0 98220-45671" }, {}, true],
  [{ search: "mh.12.ab" }, {}, true],
  [{ search: "45671MH12" }, {}, false],
  [{ status: "open" }, { status: "allotted" }, false],
  [{ isClosed: false }, { status: "lost" }, false],
  [{ isClosed: true }, { status: "won" }, true],
  [{ category: "warm" }, { category: "hot" }, false],
  [{ expertId: "expert-2" }, { expertId: "expert-1" }, false],
  [{ needsDealer: true }, { dealerId: null }, true],
  [{ needsDealer: true }, { dealerId: "dealer-1" }, false],
  [{ from: "2026-06-16" }, { createdAt: "2026-06-15T18:30:00Z" }, true],
  [{ to: "2026-06-15" }, { createdAt: "2026-06-15T18:30:00Z" }, false],
  [{ followUp: "due" }, { nextFollowUpDate: "2026-06-16" }, true],
  [{ followUp: "overdue" }, { nextFollowUpDate: "2026-06-15" }, true],
  [{ followUp: "overdue" }, { nextFollowUpDate: null }, false],
])("filter %j on a lead with %j gives %s", (filters, overrides, expected) => {
  expect(createLeadPredicate(filters)(buildLead(overrides))).toBe(expected);
});
