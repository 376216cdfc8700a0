import { buildPosting, type OrderAggregate } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentCard, Section } from '../../../src/components';
import { useCommands } from '../../../src/hooks/use-commands';
import { useDeliveryNumbers } from '../../../src/hooks/use-delivery-numbers';
import { useArticles } from '../../../src/hooks/use-master-data';
import { readQuantityText, useFormValues } from '../../../src/lib';
import { DocumentPreview } from '../../documents/DocumentPreview';
import { PostingAmount, PostingSummary } from '../../exchange/PostingCard';
import { useSelectedLocation } from '../../shared/fields/use-selected-location';
import { EXCHANGE_RECIPIENT } from '../../shared/order/target-choice';
import { draftRequestSchema, type RequestFormValues } from './request-schema';
import { useRequestSource } from './use-request-source';

function PostingPreviews({ values }: { values: RequestFormValues }): ReactElement | null {
  const { t } = useTranslation();
  const [previewId] = useState(useCommands().createId);

  const { data: articles } = useArticles();
  const location = useSelectedLocation(values.locationId, values.newLocations);
  const { data: request } = draftRequestSchema.safeParse(values);
  if (!location || !request?.plannedStart || !request.plannedEnd) return null;

  const parts = request.parts.length > 0 ? request.parts : [{ quantity: request.quantity, recipient: null }];
  const postings = parts
    .filter(({ recipient }) => (recipient ?? request.target.recipient) === EXCHANGE_RECIPIENT)
    .map(({ quantity }) => buildPosting({ ...request, id: previewId, quantity }, location));
  if (postings.length === 0) return null;
  const articleName = articles?.find(({ code }) => code === request.articleCode)?.name ?? '';
  return (
    <Section title={t('transport.preview.exchangeTitle')} subtitle={t('transport.preview.exchangeSubtitle')}>
      {postings.map((posting, index) => (
        <ContentCard key={index} testID="posting-preview">
          <PostingSummary posting={posting} articleName={articleName} />
          <PostingAmount posting={posting} course={null} />
        </ContentCard>
      ))}
    </Section>
  );
}

function HaulierDocument({
  values,
  base,
}: {
  values: RequestFormValues;
  base: OrderAggregate | null;
}): ReactElement {
  const { t } = useTranslation();
  const { sourceOrder, pile } = useRequestSource(base);
  const { data: pool } = useDeliveryNumbers();
  const { locationId, destinationId, articleCode, unit, plannedStart, plannedEnd } = values;
  const { number, lat, lng } = pile ?? {
    number: base?.order.pileNumber,
    lat: base?.order.pileLat,
    lng: base?.order.pileLng,
  };
  const haulierId = values.target.recipient;
  return (
    <Section
      title={t('transport.preview.haulierTitle')}
      subtitle={values.parts.length > 0 ? t('transport.preview.splitSubtitle') : undefined}
    >
      <DocumentPreview
        orderId={base?.order.id}
        draft={{
          kind: 'freightOrder',
          haulierId,
          locationId,
          destinationId,
          lines: [{ articleCode, quantity: readQuantityText(values.quantity), unit, number, lat, lng }],
          newLocations: values.newLocations,
          remark: values.serviceDescription,
          plannedStart,
          plannedEnd,
          deliveryNumber: values.deliveryNumber ?? pool?.[0]?.value,
          eudrReference: values.eudrReference || sourceOrder?.eudrReference,
          sourceNumber: sourceOrder?.number,
        }}
      />
    </Section>
  );
}

/** What the recipient of the enclosing form's request will see. */
export function RequestPreview({ base }: { base: OrderAggregate | null }): ReactElement {
  const values = useFormValues<RequestFormValues>();
  return (
    <>
      <PostingPreviews values={values} />
      {values.target.recipient !== EXCHANGE_RECIPIENT && <HaulierDocument values={values} base={base} />}
    </>
  );
}
