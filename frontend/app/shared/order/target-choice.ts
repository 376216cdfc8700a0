import type { TransportTarget } from '@stammweg/domain';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { z } from 'zod';

/** A recipient is this value or a haulier's id. The leading space keeps it distinct from any id, which is trimmed. */
export const EXCHANGE_RECIPIENT = ' exchange';

export const REPLY_PERIODS = ['twoHours', 'nextMorning', 'twoDays', 'unlimited'] as const;
type ReplyPeriod = (typeof REPLY_PERIODS)[number];
const MORNING_HOUR = 9;

export const targetChoiceSchema = z.object({
  recipient: z.string().nullable(),
  fallbackToExchange: z.boolean(),
  replyPeriod: z.enum(REPLY_PERIODS),
});

/** What `TargetPicker` edits. The deadline stays relative until the request is sent. */
export type TargetChoice = z.infer<typeof targetChoiceSchema>;

export function createTargetChoice(recipient: string | null = null): TargetChoice {
  return { recipient, fallbackToExchange: false, replyPeriod: 'nextMorning' };
}

export function calculateReplyDeadline(period: ReplyPeriod, now: Date): string | null {
  switch (period) {
    case 'twoHours':
      return addHours(now, 2).toISOString();
    case 'nextMorning':
      return setHours(startOfDay(addBusinessDays(now, 1)), MORNING_HOUR).toISOString();
    case 'twoDays':
      return addBusinessDays(now, 2).toISOString();
    case 'unlimited':
      return null;
  }
}

/** Returns null while no recipient is chosen. */
export function buildTransportTarget(
  { recipient, fallbackToExchange, replyPeriod }: TargetChoice,
  now: Date,
): TransportTarget | null {
  if (recipient === null) return null;
  if (recipient === EXCHANGE_RECIPIENT) return { type: 'exchange' };
  const replyDeadline = fallbackToExchange ? calculateReplyDeadline(replyPeriod, now) : null;
  return { type: 'haulier', haulierId: recipient, fallbackToExchange, replyDeadline };
}
