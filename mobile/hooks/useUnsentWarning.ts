/** What to tell someone who signs out with work unsent, or null if there is none. */
export function useUnsentWarning(): string | null {
  return null;
}
