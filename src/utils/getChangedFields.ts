/** Returns the fields of `edited` whose values are not identical in `original`. */
export function getChangedFields<Fields extends object>(
  original: Fields,
  edited: Fields,
): Partial<Fields> {
  return Object.fromEntries(
    Object.entries(edited).filter(([name, value]) => value !== original[name as keyof Fields]),
  ) as Partial<Fields>;
}
