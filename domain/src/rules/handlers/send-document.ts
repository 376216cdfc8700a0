import type { ChangeOfKind } from '../../changes/change';
import type { DocumentTransmission } from '../../model/document';
import type { OrderAggregate } from '../../model/order';
import { authoriseAction, requireOrder } from '../authorisation';
import type { ChangeContext } from '../context';
import { listDocumentIdentities } from '../document-identity';
import { RejectionError } from '../rejection';
import { assertUnusedId } from '../validation';
import { filterOrderForReader } from '../visibility';

/** Per order and organisation. Each load adds room for its delivery note. */
const BASE_TRANSMISSION_LIMIT = 50;

type SendChange = ChangeOfKind<'sendDocument'>;

/** Without `sequence`, a document counts whose first revision the hub is about to make. */
function hasDocument(aggregate: OrderAggregate, { documentId, sequence }: SendChange): boolean {
  const documents =
    sequence === null
      ? [...aggregate.documents, ...listDocumentIdentities(aggregate)]
      : aggregate.documents.filter((revision) => revision.sequence === sequence);
  return documents.some((document) => document.documentId === documentId);
}

export function sendDocument(change: SendChange, context: ChangeContext): OrderAggregate[] {
  const { actor, metadata } = context;
  const current = requireOrder(change.orderId, context);
  authoriseAction(current, 'sendDocument', context);
  const readable = filterOrderForReader(current, actor);
  if (!readable || !hasDocument(readable, change)) throw new RejectionError('unknownDocument', 'documentId');
  assertUnusedId(current.transmissions, change.transmissionId, 'transmissionId');
  const ownTransmissions = current.transmissions.filter(({ senderOrgId }) => senderOrgId === actor.orgId);
  if (ownTransmissions.length >= BASE_TRANSMISSION_LIMIT + 2 * readable.loads.length)
    throw new RejectionError('tooManyTransmissions');

  const transmission: DocumentTransmission = {
    id: change.transmissionId,
    orderId: change.orderId,
    documentId: change.documentId,
    sequence: change.sequence,
    senderOrgId: actor.orgId,
    userId: actor.id,
    userName: actor.name,
    recipientName: change.recipientName,
    recipientEmail: change.recipientEmail,
    language: change.language,
    requestedAt: metadata.createdAt,
    status: 'queued',
    sentAt: null,
  };
  return [{ ...current, transmissions: [...current.transmissions, transmission] }];
}
