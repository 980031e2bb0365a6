// The embedded database has no Lithuanian collation, so people are sorted in code.
const collator = new Intl.Collator('lt');

export function byDisplayName(
  one: { display_name: string },
  other: { display_name: string },
): number {
  return collator.compare(one.display_name, other.display_name);
}
