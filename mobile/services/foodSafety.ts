import type {
  Equipment,
  EquipmentChange,
  NewEquipment,
  Reading,
  SafetyCheck,
} from '@shift-staff/core/food-safety/schemas';
import type { Page } from '@shift-staff/core/shared/schemas';
import { api, getAll } from './api';

export function fetchEquipment(location: string): Promise<Equipment[]> {
  return getAll('/equipment', { location });
}

export function addEquipment(body: NewEquipment): Promise<Equipment> {
  return api.post('/equipment', body);
}

export function changeEquipment(
  id: string,
  change: EquipmentChange,
): Promise<Equipment> {
  return api.patch(`/equipment/${id}`, change);
}

export function fetchReadings(
  equipmentId: string,
  cursor?: string,
): Promise<Page<Reading>> {
  return api.get(`/equipment/${equipmentId}/readings`, { cursor });
}

export function fetchSafetyChecks(
  location: string,
  cursor?: string,
): Promise<Page<SafetyCheck>> {
  return api.get('/safety-checks', { location, cursor });
}
