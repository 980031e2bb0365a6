export function FoodSafetyScreen(): null {
  return null;
}
