import type { Posting } from '@stammweg/domain';
import { queryRows, type Database } from '../common/database';

export function listPostedOrders(database: Database): Promise<Posting[]> {
  return queryRows(
    database,
    `select orders.id, article_code, quantity, unit, planned_start, planned_end,
       json_build_object('name', name, 'forestDistrict', forest_district, 'lat', lat, 'lng', lng) as location
     from orders join locations on locations.id = orders.location_id
     where on_exchange order by planned_start, orders.id`,
  );
}
