import type { User } from '@stammweg/domain';
import { useStore } from 'zustand';
import type { SessionCommands } from '../services/session/session-commands';
import type { SessionState } from '../services/session/session-manager';
import { useServices } from '../store/services-context';

export function useSession(): SessionState {
  return useStore(useServices().session.store);
}

export function useCurrentUser(): User {
  const user = useStore(useServices().session.store, (session) => session.user);
  if (!user) throw new Error('useCurrentUser was called before a user signed in');
  return user;
}

export function useSessionCommands(): SessionCommands {
  return useServices().sessionCommands;
}
