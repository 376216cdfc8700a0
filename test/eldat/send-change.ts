import { randomUUID } from 'node:crypto';
import type { ChangeOfKind } from '@stammweg/domain';

export function buildSendChange(
  orderId: string,
  overrides: Partial<ChangeOfKind<'sendDocument'>> = {},
): ChangeOfKind<'sendDocument'> {
  const transmissionId = randomUUID();
  const recipient = { recipientName: null, recipientEmail: `mill-${transmissionId}@test.example` };
  return {
    kind: 'sendDocument',
    orderId,
    transmissionId,
    documentId: 'report',
    sequence: null,
    language: 'de',
    ...recipient,
    ...overrides,
  };
}
