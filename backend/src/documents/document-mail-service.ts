import type { DocumentTransmission } from '@stammweg/domain';
import { describeDocument, DOCUMENT_STATUS_NAMES, replaceTransactionId } from '@stammweg/domain/eldat';
import { z } from 'zod';
import type { JobContext } from '../common/hub-context';
import type { JobDefinition } from '../common/jobs';
import { sendMail, type MailMessage } from '../mail/mail-service';
import { updateOrders, type WriteScope } from '../orders/order-write-service';
import { SEND_DOCUMENT_JOB, type SendDocumentPayload } from './document-issue-service';
import { createDocumentLocale } from './document-locale';
import { renderDocumentPdf } from './document-pdf';
import {
  findDocument,
  findTransmission,
  type DocumentWithLatestSequence,
  type TransmissionWithSender,
} from './document-repository';
import { buildFileName } from './document-service';
import { buildReplacementNotice, DOCUMENT_TEXTS } from './document-texts';

type TransmissionOutcome = Pick<DocumentTransmission, 'status' | 'sentAt'>;

/** nodemailer's error when the server refuses the address for good. Any other failure may pass. */
const refusedRecipientSchema = z.object({ command: z.literal('RCPT TO'), responseCode: z.number().min(500) });

const sendDocumentPayloadSchema = z.object({ orderId: z.string(), transmissionId: z.string() });

async function composeDocumentMail(
  transmission: TransmissionWithSender,
  document: DocumentWithLatestSequence,
  timeZone: string,
): Promise<MailMessage> {
  const { language, userName, senderOrganisationName } = transmission;
  const texts = DOCUMENT_TEXTS[language];
  const locale = createDocumentLocale(language, timeZone);
  const { title, number } = describeDocument(document.content, locale);
  const revision = `${texts.revision} ${document.sequence}, ${DOCUMENT_STATUS_NAMES[document.status][language]}`;
  const paragraphs = [
    texts.greeting,
    texts.describeSender(userName, senderOrganisationName),
    `${title} ${number} (${revision})`,
    buildReplacementNotice(document, language),
    texts.attachmentHint,
  ].filter((paragraph) => paragraph !== null);
  const fileName = buildFileName(document);
  const pdf = await renderDocumentPdf(document, locale);
  return {
    to: transmission.recipientEmail,
    replyTo: transmission.senderEmail,
    subject: `${title} ${number} – ${senderOrganisationName}`,
    text: `${paragraphs.join('\n\n')}\n`,
    attachments: [
      {
        filename: `${fileName}.eldat`,
        contentType: 'application/json',
        content: replaceTransactionId(document.eldatText, transmission.id),
      },
      {
        filename: `${fileName}.pdf`,
        contentType: 'application/pdf',
        content: pdf.toString('base64'),
        encoding: 'base64',
      },
    ],
  };
}

async function deliverMail(context: JobContext, message: MailMessage): Promise<TransmissionOutcome> {
  try {
    await sendMail(context, message);
    return { status: 'sent', sentAt: new Date().toISOString() };
  } catch (error) {
    if (refusedRecipientSchema.safeParse(error).success) return { status: 'failed', sentAt: null };
    throw error;
  }
}

async function saveOutcome(
  scope: WriteScope,
  payloads: SendDocumentPayload[],
  outcome: TransmissionOutcome,
): Promise<void> {
  const orderIds = payloads.map(({ orderId }) => orderId);
  const transmissionIds = payloads.map(({ transmissionId }) => transmissionId);
  await updateOrders(scope, orderIds, (aggregate) => ({
    ...aggregate,
    transmissions: aggregate.transmissions.map((entry) =>
      transmissionIds.includes(entry.id) ? { ...entry, ...outcome } : entry,
    ),
  }));
}

async function sendDocument(
  context: JobContext,
  { orderId, transmissionId }: SendDocumentPayload,
): Promise<void> {
  const { database, settings } = context;
  const transmission = await findTransmission(database, orderId, transmissionId);
  const document = transmission?.status === 'queued' ? await findDocument(database, transmission) : undefined;
  if (!transmission || !document) return;

  const outcome = await deliverMail(
    context,
    await composeDocumentMail(transmission, document, settings.timeZone),
  );
  await database.transaction((transaction) =>
    saveOutcome({ transaction, settings }, [{ orderId, transmissionId }], outcome),
  );
}

/** Marks the transmissions of discarded jobs as failed. Ignores the `payloads` of other jobs. */
export async function failDiscardedTransmissions(scope: WriteScope, payloads: unknown[]): Promise<void> {
  const documentPayloads = payloads.flatMap(
    (payload) => sendDocumentPayloadSchema.safeParse(payload).data ?? [],
  );
  await saveOutcome(scope, documentPayloads, { status: 'failed', sentAt: null });
}

export const sendDocumentJob: JobDefinition<SendDocumentPayload> = {
  ...SEND_DOCUMENT_JOB,
  run: sendDocument,
};
