import { createContext, useContext } from 'react';
import type { Services } from '../services/create-services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesProvider');
  return services;
}
