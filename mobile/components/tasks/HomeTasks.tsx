export function HomeTasks(): null {
  return null;
}
