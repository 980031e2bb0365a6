export function TaskFormScreen(): null {
  return null;
}
