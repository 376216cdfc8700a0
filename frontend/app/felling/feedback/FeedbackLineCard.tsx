import { sumLineFeedback, type DailyFeedback, type OrderLine } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ColumnGrid,
  ContentCard,
  QuantityField,
  TextField,
  useErrorRevalidation,
} from '../../../src/components';
import { useFormatters } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import { getArticleName } from '../../shared/order/article-text';
import { LineProgressView } from '../LineProgressView';
import { hoursSchema, quantityDoneSchema, type FeedbackControl } from './feedback-form';
import { useEntryFormatter } from './use-entry-formatter';

interface FeedbackLineCardProps {
  control: FeedbackControl;
  index: number;
  detail: OrderDetail;
  line: OrderLine;
  /** The user's entry for this line on the form's date, which saving replaces. */
  savedEntry: DailyFeedback | undefined;
}

export function FeedbackLineCard({
  control,
  index,
  detail,
  line,
  savedEntry,
}: FeedbackLineCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDay } = useFormatters();
  const formatEntry = useEntryFormatter();
  const input = useWatch({ control, name: `entries.${index}` });
  const isFormEmpty = useWatch({
    control,
    name: 'entries',
    compute: (entries) => entries.every(({ quantityDone, hours, note }) => !quantityDone && !hours && !note),
  });
  useErrorRevalidation({ control, name: `entries.${index}.quantityDone` }, isFormEmpty);
  const typedEntry = {
    lineId: line.id,
    quantityDone: quantityDoneSchema.safeParse(input.quantityDone).data ?? 0,
    hours: hoursSchema.safeParse(input.hours).data ?? 0,
  };
  const otherEntries = detail.aggregate.feedback.filter(({ id }) => id !== savedEntry?.id);
  const progress = sumLineFeedback(line, [...otherEntries, typedEntry]);
  return (
    <ContentCard testID="feedback-line">
      <LineProgressView articleName={getArticleName(detail, line.articleCode)} progress={progress}>
        <ColumnGrid minColumnWidth={120} maxColumns={2}>
          <QuantityField
            control={control}
            name={`entries.${index}.quantityDone`}
            label={t('felling.feedback.quantityDone')}
            unit={line.unit}
          />
          <QuantityField
            control={control}
            name={`entries.${index}.hours`}
            label={t('felling.feedback.hours')}
            suffix={t('felling.feedback.hoursUnit')}
          />
        </ColumnGrid>
      </LineProgressView>
      <TextField control={control} name={`entries.${index}.note`} label={t('common.term.note')} isOptional />
      {savedEntry && (
        <Banner
          icon="swap-horizontal-outline"
          message={t('felling.feedback.replaces', {
            date: formatShortDay(savedEntry.date),
            entry: formatEntry(savedEntry, line.unit),
          })}
        />
      )}
    </ContentCard>
  );
}
