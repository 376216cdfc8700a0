import { nameSchema, uuidSchema } from '@stammweg/domain';
import { z } from 'zod';
import { parseInput } from '../common/errors';
import { consumeRateLimits } from '../common/rate-limit';
import type { AuthenticatedCall, HubRoute } from '../common/route';
import { createDocumentLocale } from './document-locale';
import { renderDocumentPdf } from './document-pdf';
import type { DocumentWithLatestSequence } from './document-repository';
import { buildFileName, requireVisibleDocument } from './document-service';

const REVISION_PATH = '/orders/:orderId/documents/:documentId/:sequence';

const parametersSchema = z.object({
  orderId: uuidSchema,
  documentId: nameSchema,
  sequence: z.coerce.number().pipe(z.int32().min(1)),
});

function loadRequestedDocument({
  context,
  caller,
  request,
}: AuthenticatedCall): Promise<DocumentWithLatestSequence> {
  return requireVisibleDocument(context.database, caller.user, parseInput(parametersSchema, request.params));
}

export const documentRoutes: HubRoute[] = [
  {
    method: 'get',
    path: `${REVISION_PATH}.eldat`,
    async handle(call) {
      const document = await loadRequestedDocument(call);
      call.response
        .attachment(`${buildFileName(document)}.eldat`)
        .type('json')
        .send(document.eldatText);
    },
  },
  {
    method: 'get',
    path: `${REVISION_PATH}.pdf`,
    async handle(call) {
      const { context, caller, response } = call;
      const document = await loadRequestedDocument(call);
      await consumeRateLimits(context.database, [
        { key: ['documentPdf', caller.user.id], maxCount: 60, windowSeconds: 60 },
      ]);
      const pdf = await renderDocumentPdf(
        document,
        createDocumentLocale(caller.user.language, context.settings.timeZone),
      );
      response.attachment(`${buildFileName(document)}.pdf`).send(pdf);
    },
  },
];
