import { clearFilters, hasNarrowingFilter, toggleFilter } from "./leadFilters";

test("toggling an active filter removes it", () => {
  expect(toggleFilter({ isClosed: false, category: "hot" }, "isClosed", false)).toEqual({
    category: "hot",
  });
});

test("a status replaces the open or closed filter", () => {
  expect(toggleFilter({ isClosed: false }, "status", "won")).toEqual({ status: "won" });
});

test("the open filter replaces a status", () => {
  expect(toggleFilter({ status: "won" }, "isClosed", false)).toEqual({ isClosed: false });
});

test("clearing keeps the expert whose leads are listed", () => {
  expect(clearFilters({ expertId: "expert-1", category: "hot" })).toEqual({ expertId: "expert-1" });
});

test.each([
  [{ isClosed: false }, false],
  [{ isClosed: true }, true],
  [{ from: "2026-06-01", to: "2026-06-15" }, true],
])("hasNarrowingFilter(%j) is %p", (filters, expected) => {
  expect(hasNarrowingFilter(filters)).toBe(expected);
});
