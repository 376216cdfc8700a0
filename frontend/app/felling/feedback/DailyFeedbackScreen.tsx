import {
  findFeedbackEntry,
  hasFeedbackContent,
  type Change,
  type DailyFeedback,
  type OrderLine,
} from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  confirmAction,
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
import { FeedbackDayList, FeedbackEntryView } from './FeedbackDayList';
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
    const entry = findFeedbackEntry(aggregate, { lineId, userId: user.id, date });
    return entry && hasFeedbackContent(entry) ? entry : undefined;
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
  const savedEntries = aggregate.feedback.filter(
    (entry) => entry.userId === user.id && entry.date === selectedDate && hasFeedbackContent(entry),
  );
  const removedLineEntries = savedEntries.filter(({ lineId }) => !lines.some(({ id }) => id === lineId));

  /** A line that the user has typed in keeps its values. The others show what is saved for `date`. */
  function changeDate(date: string): void {
    lines.forEach((line, index) => {
      const isUnedited = hasSameValues(getValues(`entries.${index}`), buildSavedInput(line, selectedDate));
      if (isUnedited) setValue(`entries.${index}`, buildSavedInput(line, date));
    });
    setValue('date', date);
  }

  function buildChange(
    entry: Pick<DailyFeedback, 'lineId' | 'date' | 'quantityDone' | 'hours' | 'note'>,
  ): Change {
    const orderLine = lines.find(({ id }) => id === entry.lineId);
    const line = orderLine && { articleCode: orderLine.articleCode, unit: orderLine.unit };
    return { kind: 'saveFeedback', orderId: aggregate.order.id, feedbackId: createId(), line, ...entry };
  }

  async function submitAndLeave(changes: readonly Change[], toastMessage: string): Promise<void> {
    await submitChanges(changes);
    showToast(toastMessage);
    allowLeaving();
    navigation.goBack();
  }

  async function confirmClearDay(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: t('felling.feedback.clearTitle', { date: formatters.formatShortDay(selectedDate) }),
      message: t('felling.feedback.clearMessage'),
      confirmLabel: t('felling.feedback.clearConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const changes = savedEntries.map(({ lineId, date }) => buildChange({ lineId, date, ...EMPTY_ENTRY }));
    await submitAndLeave(changes, t('felling.feedback.cleared'));
  }

  const submitForm = createSubmitHandler(handleSubmit, async ({ date, entries }) => {
    const changes = entries
      .filter((entry) => !hasSameValues(entry, findSavedEntry(entry.lineId, date) ?? EMPTY_ENTRY))
      .map(({ unit, ...entry }) => buildChange({ date, ...entry }));
    if (changes.length === 0 && savedEntries.length === 0) {
      return setError(
        'entries.0.quantityDone',
        { message: t('common.error.emptyFeedback') },
        { shouldFocus: true },
      );
    }
    await submitAndLeave(changes, t('felling.feedback.done'));
  });

  return (
    <ScreenFrame
      title={t('felling.feedback.title')}
      subtitle={joinMetaParts([detail.location?.name, aggregate.order.number])}
      footer={<NextStepButton label={t('common.button.save')} onPress={submitForm} />}
      summary={
        <>
          <OrderOverviewCard detail={detail} />
          {aggregate.feedback.some(hasFeedbackContent) && (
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
        {removedLineEntries.length > 0 && <Banner message={t('felling.feedback.removedLineHint')} />}
        {removedLineEntries.map((entry) => (
          <FeedbackEntryView key={entry.id} detail={detail} entry={entry} />
        ))}
        {savedEntries.length > 0 && (
          <Button
            variant="dangerOutline"
            icon="trash-outline"
            label={t('felling.feedback.clear')}
            onPress={confirmClearDay}
          />
        )}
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
