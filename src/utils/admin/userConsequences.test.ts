import { buildDealer, buildTeamLeader } from "../../../dev/testing/adminFactories";
import { applyLanguage } from "../../i18n/i18n";
import { describeConsequences, isSuccessorRequired } from "./userConsequences";

beforeAll(() => applyLanguage("en"));

describe("isSuccessorRequired", () => {
  test.each([
    [{ status: "inactive" }, true],
    [{ role: "dealer" }, true],
    [{ status: "active" }, false],
    [{ phone: "+919876500099" }, false],
  ] as const)("for a team leader with experts and changes %j is %s", (changes, expected) => {
    expect(isSuccessorRequired(buildTeamLeader({ expertCount: 3 }), changes)).toBe(expected);
  });

  test("is false for a team leader without experts", () => {
    expect(isSuccessorRequired(buildTeamLeader(), { status: "inactive" })).toBe(false);
  });
});

describe("describeConsequences", () => {
  test("is empty for a new name", () => {
    expect(describeConsequences(buildDealer({ mappingCount: 2 }), { name: "Om Tyres" })).toEqual(
      [],
    );
  });

  test("counts the mappings, defaults and leads that a dealer loses with the role", () => {
    const dealer = buildDealer({ mappingCount: 2, defaultTerritoryCount: 1, openLeadCount: 1250 });

    expect(describeConsequences(dealer, { role: "admin" })).toEqual([
      "Their role becomes: Admin.",
      "2 dealer mappings are removed.",
      "1 territory is left without a default dealer.",
      "1,250 open leads go back to their team leaders.",
    ]);
  });

  test("does not reallot the leads of a deactivated expert", () => {
    const expert = buildDealer({ role: "expert", openLeadCount: 4 });

    expect(describeConsequences(expert, { status: "inactive" })).toEqual([
      "They are signed out and cannot sign in. Their leads, sales and points are kept.",
    ]);
  });

  test("moves a team leader's mappings to the successor instead of removing them", () => {
    const teamLeader = buildTeamLeader({ expertCount: 3, mappingCount: 2 });

    expect(describeConsequences(teamLeader, { role: "admin" })).toEqual([
      "Their role becomes: Admin.",
      "Their experts, dealer mappings and sales to review move to another team leader.",
    ]);
  });

  test("names the new sign-in number", () => {
    expect(describeConsequences(buildDealer(), { phone: "+919876500099" })).toEqual([
      "They are signed out and must sign in with +91 98765 00099.",
    ]);
  });
});
