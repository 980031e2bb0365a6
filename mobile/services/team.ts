import type {
  CreatedBusiness,
  CreatedInvite,
  Location,
  LocationChange,
  Member,
  NewBusiness,
  NewInvite,
  NewLocation,
  Redeemed,
} from '@shift-staff/core/team/schemas';
import { api, getAll } from './api';

export function createBusiness(body: NewBusiness): Promise<CreatedBusiness> {
  return api.post('/businesses', body);
}

export function createLocation(body: NewLocation): Promise<Location> {
  return api.post('/locations', body);
}

export function changeLocation(
  id: string,
  change: LocationChange,
): Promise<Location> {
  return api.patch(`/locations/${id}`, change);
}

export function fetchMembers(location: string): Promise<Member[]> {
  return getAll('/memberships', { location });
}

export function createInvite(body: NewInvite): Promise<CreatedInvite> {
  return api.post('/invites', body);
}

export function redeemInvite(code: string): Promise<Redeemed> {
  return api.post('/invites/redeem', { code });
}
