export function FoodSafetyRow(): null {
  return null;
}
