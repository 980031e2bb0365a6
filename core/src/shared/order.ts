// The embedded database has no Lithuanian collation, so names are sorted in code.
const collator = new Intl.Collator('lt', { numeric: true });

export const compareNames: (one: string, other: string) => number =
  collator.compare;
