import type { User } from '@stammweg/domain';

/** Who makes a request. Read from the database each time, so a change of access applies at once. */
export interface Caller {
  user: User;
  /** The active partners of the user's organisation, sorted. */
  partnerOrgIds: string[];
  sessionId: string;
  /** Chosen by the client, so it identifies a device only together with the user or organisation. */
  deviceId: string;
}
