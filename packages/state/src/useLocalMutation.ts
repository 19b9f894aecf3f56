import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import { useCore, type Core } from './useCore';

/** Writes to the local library. The commit refreshes the affected queries; a failure is a toast. */
export function useLocalMutation<Result, Variables = void>(
  write: (core: Core, variables: Variables) => Promise<Result>,
  options: Omit<UseMutationOptions<Result, Error, Variables>, 'mutationFn'> = {},
): UseMutationResult<Result, Error, Variables> {
  const core = useCore();
  return useMutation({ ...options, mutationFn: (variables) => write(core, variables) });
}
