import { getUserSchema, toUserInput } from "./userForm";

const CONTACT = { name: "Salim Shaikh", phone: "+919876500031" };

test.each([
  ["expert", "active", false],
  ["expert", "inactive", false],
  ["expert", "pending", true],
  ["expert", "rejected", true],
  ["dealer", "active", true],
] as const)("role %s with status %s may be unassigned: %s", (role, status, expected) => {
  const values = { ...CONTACT, role, territory: null, teamLeader: null };

  expect(getUserSchema(role, status).safeParse(values).success).toBe(expected);
});

test.each([
  ["expert", { territoryId: "territory-1", teamLeaderId: "leader-1" }],
  ["dealer", { territoryId: "territory-1", teamLeaderId: null }],
  ["admin", { territoryId: null, teamLeaderId: null }],
] as const)(
  "the request for role %s holds only the fields that its form shows",
  (role, expected) => {
    const territory = { id: "territory-1", name: "Pune West" };
    const teamLeader = { id: "leader-1", name: "Kavita Rao" };

    expect(toUserInput({ ...CONTACT, role, territory, teamLeader })).toEqual({
      ...CONTACT,
      role,
      ...expected,
    });
  },
);
