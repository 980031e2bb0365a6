import type {
  DemoPerson,
  SignInOptions,
} from '@shift-staff/core/accounts/schemas';
import {
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchDemoPeople,
  fetchSignInOptions,
  signIn,
} from '@/services/account';
import { useWrite } from './useWrite';

export function useSignInOptions(): UseQueryResult<SignInOptions> {
  return useQuery({
    queryKey: ['sign-in-options'],
    queryFn: fetchSignInOptions,
  });
}

export function useDemoPeople(
  key: string | null,
): UseQueryResult<DemoPerson[]> {
  return useQuery({
    queryKey: ['demo-people', key],
    queryFn: () => fetchDemoPeople(key ?? ''),
    enabled: key !== null,
  });
}

export function useDemoSignIn(
  key: string,
): UseMutationResult<void, Error, string> {
  return useWrite({
    send: (display_name: string) =>
      signIn({ provider: 'demo', token: key, display_name }),
  });
}
