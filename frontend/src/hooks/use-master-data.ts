import type { Article, Forester, Haulier, Location, Organisation } from '@stammweg/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useServices } from '../store/services-context';
import { useDatabaseQuery } from './use-database-query';

/** The active locations that an order can name: the organisation's own and the public ones. */
export function useLocations(): UseQueryResult<Location[]> {
  return useDatabaseQuery(['master'], ['locations'], useServices().queries.listLocations);
}

/** Also includes the locations that came with other organisations' orders. */
export function useMapLocations(): UseQueryResult<Location[]> {
  return useDatabaseQuery(['master'], ['mapLocations'], useServices().queries.listMapLocations);
}

export function useStoredLocation(locationId: string | null | undefined): UseQueryResult<Location | null> {
  const { queries } = useServices();
  return useDatabaseQuery(['master'], ['location', locationId], () =>
    queries.findLocation(locationId ?? null),
  );
}

export function useArticles(): UseQueryResult<Article[]> {
  return useDatabaseQuery(['master'], ['articles'], useServices().queries.listArticles);
}

export function useHauliers(): UseQueryResult<Haulier[]> {
  return useDatabaseQuery(['master'], ['hauliers'], useServices().queries.listHauliers);
}

export function useForesters(): UseQueryResult<Forester[]> {
  return useDatabaseQuery(['master'], ['foresters'], useServices().queries.listForesters);
}

export function usePartners(): UseQueryResult<Organisation[]> {
  return useDatabaseQuery(['master'], ['partners'], useServices().queries.listPartners);
}

/** Every organisation that the device knows, inactive ones included. */
export function useOrganisations(): UseQueryResult<Organisation[]> {
  return useDatabaseQuery(['master'], ['organisations'], useServices().queries.listOrganisations);
}

export function useOwnOrganisation(): UseQueryResult<Organisation | null> {
  return useDatabaseQuery(['master'], ['ownOrganisation'], useServices().queries.findOwnOrganisation);
}
