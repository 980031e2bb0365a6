export function ReviewCard(): null {
  return null;
}
