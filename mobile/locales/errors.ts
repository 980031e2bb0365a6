type Features = Record<string, { errors: Record<string, string> }>;

/** Gathers each feature's `errors` into the one table that is looked up by code. */
export function withErrorTable<Words extends Features>(
  features: Words,
): Words & { errors: { unexpected: string } } {
  const errors = Object.fromEntries(
    Object.values(features).flatMap((words) => Object.entries(words.errors)),
  ) as { unexpected: string };
  return { ...features, errors };
}
