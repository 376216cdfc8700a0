import { findFeedbackEntry, type Change, type DailyFeedback, type OrderLine } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ContentCard,
  createSubmitHandler,
  DateInput,
  NextStepButton,
  ScreenFrame,
  Section,
  showToast,
  useLeaveGuard,
} from '../../../src/components';
import { useCommands } from '../../../src/hooks/use-commands';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { joinMetaParts, useFormatters, useSchemaForm, useToday } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import type { StackScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { OrderLoader } from '../../shared/order/OrderLoader';
import { OrderOverviewCard } from '../../shared/order/OrderOverviewCard';
import {
  buildEntryInput,
  EMPTY_ENTRY,
  feedbackFormSchema,
  hasSameValues,
  type EntryInput,
} from './feedback-form';
import { FeedbackDayList } from './FeedbackDayList';
import { FeedbackLineCard } from './FeedbackLineCard';

function DailyFeedbackForm({
  detail,
  initialDate,
}: {
  detail: OrderDetail;
  initialDate?: string;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { createId } = useCommands();
  const submitChanges = useSubmitChanges();
  const { aggregate } = detail;
  // Fixed on opening, because the fields are bound to the lines by index.
  const [lines] = useState(aggregate.lines);
  const today = useToday();

  function findSavedEntry(lineId: string, date: string): DailyFeedback | undefined {
    return findFeedbackEntry(aggregate, { lineId, userId: user.id, date });
  }

  function buildSavedInput(line: OrderLine, date: string): EntryInput {
    return buildEntryInput(line, findSavedEntry(line.id, date), formatters);
  }

  const { control, formState, getValues, setValue, setError, handleSubmit } = useSchemaForm(
    feedbackFormSchema,
    {
      date: initialDate ?? today,
      entries: lines.map((line) => buildSavedInput(line, initialDate ?? today)),
    },
  );
  const selectedDate = useWatch({ control, name: 'date' });
  const { allowLeaving } = useLeaveGuard(formState.isDirty);

  /** A line that the user has typed in keeps its values. The others show what is saved for `date`. */
  function changeDate(date: string): void {
    lines.forEach((line, index) => {
      const isUnedited = hasSameValues(getValues(`entries.${index}`), buildSavedInput(line, selectedDate));
      if (isUnedited) setValue(`entries.${index}`, buildSavedInput(line, date));
    });
    setValue('date', date);
  }

  const submitForm = createSubmitHandler(handleSubmit, async ({ date, entries }) => {
    const changes = entries
      .filter((entry) => !hasSameValues(entry, findSavedEntry(entry.lineId, date) ?? EMPTY_ENTRY))
      .map(({ unit, ...entry }): Change => ({
        kind: 'saveFeedback',
        orderId: aggregate.order.id,
        feedbackId: createId(),
        date,
        ...entry,
      }));
    if (changes.length === 0 && !lines.some((line) => findSavedEntry(line.id, date))) {
      return setError(
        'entries.0.quantityDone',
        { message: t('common.error.emptyFeedback') },
        { shouldFocus: true },
      );
    }
    await submitChanges(changes);
    showToast(t('felling.feedback.done'));
    allowLeaving();
    navigation.goBack();
  });

  return (
    <ScreenFrame
      title={t('felling.feedback.title')}
      subtitle={joinMetaParts([detail.location?.name, aggregate.order.number])}
      footer={<NextStepButton label={t('common.button.save')} onPress={submitForm} />}
      summary={
        <>
          <OrderOverviewCard detail={detail} />
          {aggregate.feedback.length > 0 && (
            <Section title={t('felling.feedback.earlier')}>
              <FeedbackDayList detail={detail} onEditDay={changeDate} />
            </Section>
          )}
        </>
      }
    >
      <ContentCard>
        <DateInput
          label={t('common.term.date')}
          value={selectedDate}
          maximumDate={today}
          onChange={changeDate}
        />
      </ContentCard>
      {lines.map((line, index) => (
        <FeedbackLineCard
          key={line.id}
          control={control}
          index={index}
          detail={detail}
          line={line}
          savedEntry={findSavedEntry(line.id, selectedDate)}
        />
      ))}
    </ScreenFrame>
  );
}

export function DailyFeedbackScreen({ route }: StackScreenProps<'DailyFeedback'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OrderLoader orderId={route.params.orderId} title={t('felling.feedback.title')}>
      {(detail) => <DailyFeedbackForm detail={detail} initialDate={route.params.date} />}
    </OrderLoader>
  );
}
