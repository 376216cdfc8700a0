import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import type { ServiceAdapters } from '../device/service-adapters';
import { createServices } from '../services/create-services';
import { createQueryClient, subscribeQueryClient } from './query-client';
import { ServicesContext } from './services-context';

interface ServicesProviderProps {
  /** Read once, on the first render. */
  adapters: ServiceAdapters;
  children: ReactNode;
}

export function ServicesProvider({ adapters, children }: ServicesProviderProps): ReactElement {
  const [services] = useState(() => createServices(adapters));
  const [queryClient] = useState(createQueryClient);

  useEffect(() => subscribeQueryClient(queryClient, services), [queryClient, services]);
  useEffect(() => {
    void services.session.restoreSession();
    return () => services.session.suspendSession();
  }, [services]);

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
