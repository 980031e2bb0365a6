import type {
  BusinessChange,
  BusinessOverview,
} from '@shift-staff/core/team/schemas';
import { api } from './api';

export function fetchBusiness(id: string): Promise<BusinessOverview> {
  return api.get(`/businesses/${id}`);
}

export async function changeBusiness(
  id: string,
  change: BusinessChange,
): Promise<void> {
  await api.patch(`/businesses/${id}`, change);
}
