export function ForgottenClockOut(): null {
  return null;
}
