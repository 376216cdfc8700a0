import type { OrderCommands } from '../services/order-commands';
import { useServices } from '../store/services-context';

export function useCommands(): OrderCommands {
  return useServices().commands;
}
