export function EquipmentScreen(): null {
  return null;
}
