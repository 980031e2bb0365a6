import type { User } from '@shift-staff/core/accounts/schemas';
import { isAtLeast, type Role } from '@shift-staff/core/team/roles';
import type { OwnMembership } from '@shift-staff/core/team/schemas';
import { Refusal } from './refusal';

export interface ActorMembership extends OwnMembership {
  open_shift: { id: string; started_at: string } | null;
}

/** The signed-in person, read afresh for every request. */
export interface Actor {
  user: User;
  token_hash: string;
  /** Active ones only. An owner has one at every location of the business. */
  memberships: ActorMembership[];
}

export type Authenticate = (token: string) => Promise<Actor | null>;

/** Who may call a route. A role means at least that role, at the location concerned. */
export type AccessRule = 'public' | 'signed_in' | Role;

export function membershipAt(
  actor: Actor,
  locationId: string,
): ActorMembership | undefined {
  return actor.memberships.find((each) => each.location_id === locationId);
}

export function requireRole(
  actor: Actor,
  locationId: string,
  role: Role,
): ActorMembership {
  const membership = membershipAt(actor, locationId);
  if (!membership || !isAtLeast(membership.role, role))
    throw new Refusal('forbidden');
  return membership;
}

export function requireOwner(actor: Actor, businessId: string): void {
  const owns = actor.memberships.some(
    ({ role, location }) =>
      role === 'owner' && location.business_id === businessId,
  );
  if (!owns) throw new Refusal('forbidden');
}
