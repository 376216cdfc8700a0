import { compareOrdinal, hasFeedbackContent, type DailyFeedback } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  CollapsibleRowGroup,
  HStack,
  KeyValueRow,
  ListRow,
  ToneChip,
} from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useFormatters } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import { getArticleName } from '../../shared/order/article-text';
import { useEntryFormatter } from './use-entry-formatter';

interface FeedbackDay extends Pick<DailyFeedback, 'date' | 'userId' | 'userName'> {
  key: string;
  entries: DailyFeedback[];
}

/** Returns one group per user and date, newest first. */
function groupEntriesByDay(feedback: readonly DailyFeedback[]): FeedbackDay[] {
  const days = new Map<string, FeedbackDay>();
  for (const entry of feedback) {
    const { date, userId, userName } = entry;
    const key = `${date}/${userId}`;
    days.set(key, { key, date, userId, userName, entries: [...(days.get(key)?.entries ?? []), entry] });
  }
  return [...days.values()].sort((first, second) => compareOrdinal(second.key, first.key));
}

export function FeedbackEntryView({
  detail,
  entry,
}: {
  detail: OrderDetail;
  entry: DailyFeedback;
}): ReactElement {
  const { t } = useTranslation();
  const formatEntry = useEntryFormatter();
  const line = entry.formerLine ?? detail.aggregate.lines.find(({ id }) => id === entry.lineId);
  return (
    <>
      <KeyValueRow
        label={line ? getArticleName(detail, line.articleCode) : t('felling.feedback.removedLine')}
        value={formatEntry(entry, line?.unit)}
      />
      {entry.note ? <AppText>{entry.note}</AppText> : null}
      {entry.isLate && (
        <HStack>
          <ToneChip tone="amber" icon="flag" label={t('orders.detail.late')} />
        </HStack>
      )}
    </>
  );
}

interface FeedbackDayListProps {
  detail: OrderDetail;
  /** Runs when the user presses a day of their own that can still be edited. */
  onEditDay: (date: string) => void;
}

export function FeedbackDayList({ detail, onEditDay }: FeedbackDayListProps): ReactElement {
  const { formatWeekday } = useFormatters();
  const user = useCurrentUser();
  const canEdit = detail.availableActions.includes('addFeedback');
  const days = groupEntriesByDay(detail.aggregate.feedback.filter(hasFeedbackContent));
  return (
    <CollapsibleRowGroup>
      {days.map(({ key, date, userId, userName, entries }) => (
        <ListRow
          key={key}
          title={formatWeekday(date)}
          meta={userName}
          onPress={canEdit && userId === user.id ? () => onEditDay(date) : undefined}
          testID="feedback-day"
        >
          {entries.map((entry) => (
            <FeedbackEntryView key={entry.id} detail={detail} entry={entry} />
          ))}
        </ListRow>
      ))}
    </CollapsibleRowGroup>
  );
}
