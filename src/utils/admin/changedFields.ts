/** Returns the fields of `updated` that differ from `original`, so a PATCH overwrites no others. */
export function getChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  updated: Fields,
): Partial<Fields> {
  const changedEntries = Object.entries(updated).filter(
    ([name, value]) => value !== original[name as keyof Fields],
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
