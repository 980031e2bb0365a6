export function NowWorking(): null {
  return null;
}
