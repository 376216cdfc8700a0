import { RejectionError, type Change, type Rejection } from '@stammweg/domain';
import { useCommands } from './use-commands';

/** A button's `onPress` shows the thrown error as a toast. */
export function throwIfRejected(rejection: Rejection | null): void {
  if (rejection) throw new RejectionError(rejection.code, rejection.field ?? undefined);
}

/** As `submitChanges`, but throws a rejection. */
export function useSubmitChanges(): (changes: readonly Change[]) => Promise<void> {
  const { submitChanges } = useCommands();
  return async (changes) => throwIfRejected(await submitChanges(changes));
}
