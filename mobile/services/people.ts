import type {
  Invite,
  Member,
  MembershipChange,
} from '@shift-staff/core/team/schemas';
import { api, getAll } from './api';

export function changeMember(
  id: string,
  change: MembershipChange,
): Promise<Member> {
  return api.patch(`/memberships/${id}`, change);
}

export function fetchInvites(location: string): Promise<Invite[]> {
  return getAll('/invites', { location });
}

export function revokeInvite(id: string): Promise<unknown> {
  return api.delete(`/invites/${id}`);
}
