import { languageSchema } from '@stammweg/domain';
import { z } from 'zod';
import type { KeyValueStore } from '../device/service-adapters';
import { UserValueStore } from './user-value-store';

const userSettingsSchema = z
  .object({
    /** Null follows the device's language. */
    languageOverride: languageSchema.nullable().default(null),
    rememberedPlate: z.string().default(''),
    /** What the user chose as the target of each transport draft, newest first. The form validates `choice`. */
    draftTargets: z.array(z.object({ orderId: z.string(), choice: z.unknown() })).default([]),
  })
  .prefault({});

export type UserSettings = z.infer<typeof userSettingsSchema>;

export function createSettingsStore(storage: KeyValueStore): UserValueStore<UserSettings> {
  return new UserValueStore(storage, 'settings', userSettingsSchema);
}
