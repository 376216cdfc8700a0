import { z } from 'zod';
import type { Article, Forester, Haulier, Location, Organisation, User } from '../model/master-data';
import { instantSchema } from '../model/primitives';

/** `GET /master`. `since` is the `stamp` of the previous response, never the device's own time. */
export const masterQuerySchema = z.object({ since: instantSchema.optional() });

export interface MasterResponse {
  stamp: string;
  /** `user` and `partnerOrgIds` are always complete; the lists below hold what changed after `since`. */
  user: User;
  partnerOrgIds: string[];
  /** The user's own, its partners, and those of the hauliers below. */
  organisations: Organisation[];
  /** The organisation's own and the public ones. */
  locations: Location[];
  /** All for a user who can create orders, otherwise only that of the user's own firm. */
  hauliers: Haulier[];
  articles: Article[];
  /** Of the own and partner organisations. A user who lost the role arrives with `active: false`. */
  foresters: Forester[];
}
