import { RejectionError, type Change } from '@stammweg/domain';
import { useCommands } from './use-commands';

/** As `submitChanges`, but throws a rejection, which a button's `onPress` shows as an error toast. */
export function useSubmitChanges(): (changes: readonly Change[]) => Promise<void> {
  const { submitChanges } = useCommands();
  return async (changes) => {
    const rejection = await submitChanges(changes);
    if (rejection) throw new RejectionError(rejection.code, rejection.field ?? undefined);
  };
}
