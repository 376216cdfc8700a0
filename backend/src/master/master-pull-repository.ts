import type { Article, Forester, Haulier, Location, Organisation } from '@stammweg/domain';
import { queryRows, type Database } from '../common/database';

/** Which master records a user receives. */
export type MasterScope = {
  since: string;
  orgId: string;
  /** The user's own organisation and its partners. */
  knownOrgIds: string[];
  includesAllHauliers: boolean;
};

/** An organisation also counts as changed when its partnership or haulier record has. */
export function listChangedOrganisations(database: Database, scope: MasterScope): Promise<Organisation[]> {
  return queryRows(
    database,
    `select organisations.*
     from organisations
     left join hauliers on hauliers.org_id = organisations.id
     left join partnerships on partnerships.org_id = :orgId and partnerships.partner_org_id = organisations.id
     where (organisations.id = any(:knownOrgIds) or (:includesAllHauliers and hauliers.id is not null))
       and greatest(organisations.updated_at, hauliers.updated_at, partnerships.updated_at) > :since
     order by organisations.id`,
    scope,
  );
}

export function listChangedLocations(database: Database, scope: MasterScope): Promise<Location[]> {
  return queryRows(
    database,
    'select * from locations where (org_id = :orgId or org_id is null) and updated_at > :since',
    scope,
  );
}

export function listChangedHauliers(database: Database, scope: MasterScope): Promise<Haulier[]> {
  return queryRows(
    database,
    'select * from hauliers where (:includesAllHauliers or org_id = :orgId) and updated_at > :since order by id',
    scope,
  );
}

export function listChangedArticles(database: Database, scope: MasterScope): Promise<Article[]> {
  return queryRows(database, 'select * from articles where updated_at > :since order by code', scope);
}

/** A former forester is listed as inactive, without their current phone number or organisation. */
export function listChangedForesters(database: Database, scope: MasterScope): Promise<Forester[]> {
  return queryRows(
    database,
    `select users.id, users.name, users.updated_at, state.active,
            case when state.active then users.phone else '' end as phone,
            case when state.active then users.org_id
                 else (select min(id) from unnest(forester_org_ids) as id where id = any(:knownOrgIds))
            end as org_id
     from users
     left join partnerships on partnerships.org_id = :orgId and partnerships.partner_org_id = users.org_id
     cross join lateral (
       select users.active and 'forester' = any(roles) and users.org_id = any(:knownOrgIds) as active
     ) as state
     where forester_org_ids && :knownOrgIds and greatest(users.updated_at, partnerships.updated_at) > :since
     order by users.id`,
    scope,
  );
}
