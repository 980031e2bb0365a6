import type {
  Invite,
  Member,
  MembershipChange,
} from '@shift-staff/core/team/schemas';
import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useWorkplace } from '@/contexts/WorkplaceContext';
import { changeMember, fetchInvites, revokeInvite } from '@/services/people';
import { useWrite } from './useWrite';

export function useOpenInvites(): UseQueryResult<Invite[]> {
  const { location } = useWorkplace();
  return useQuery({
    queryKey: ['invites', location.id],
    queryFn: () => fetchInvites(location.id),
    meta: { live: ['team.updated'], persist: false },
  });
}

export function useRevokeInvite(): UseMutationResult<unknown, Error, string> {
  return useWrite({ send: revokeInvite, causes: ['team.updated'] });
}

export function useChangeMember(
  id: string,
): UseMutationResult<Member, Error, MembershipChange> {
  return useWrite({
    send: (change: MembershipChange) => changeMember(id, change),
    causes: ['team.updated', 'access.updated', 'shift.closed'],
    inlineError: true,
  });
}
