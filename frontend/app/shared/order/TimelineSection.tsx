import { isEndedStatus, type OrderAggregate, type StatusEvent } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ContentCard, Section, Timeline, type TimelineEntry } from '../../../src/components';
import { joinMetaParts, useFormatters } from '../../../src/lib';
import { formatFieldNames } from './field-names';
import { partitionStatusSteps } from './status-steps';

const COLLAPSED_EVENT_COUNT = 8;

function getEntryState(event: StatusEvent, isLatest: boolean): TimelineEntry['state'] {
  if (event.action === 'cancel' || event.action === 'decline') return 'cancelled';
  return isLatest && !isEndedStatus(event.status) ? 'current' : 'done';
}

export function TimelineSection({
  aggregate: { order, events },
}: {
  aggregate: OrderAggregate;
}): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates, formatInstant } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleEvents = isExpanded ? events : events.slice(-COLLAPSED_EVENT_COUNT);

  function buildEventEntry(event: StatusEvent): TimelineEntry {
    const { lat, lng } = event;
    const isPartialDelivery = event.action === 'deliver' && event.status !== 'delivered';
    const actionName = t(isPartialDelivery ? 'orders.detail.loadDelivered' : `common.event.${event.action}`);
    const changedFieldLabels = formatFieldNames(t, event.changedFields);
    return {
      id: event.id,
      title: changedFieldLabels ? `${actionName}: ${changedFieldLabels}` : actionName,
      meta: joinMetaParts([
        formatInstant(event.at),
        event.userName ?? t('common.term.hub'),
        lat !== null && lng !== null && formatCoordinates({ lat, lng }),
      ]),
      note: event.note,
      state: getEntryState(event, event === events.at(-1)),
    };
  }

  const upcomingEntries = partitionStatusSteps(order).upcoming.map((status): TimelineEntry => ({
    id: status,
    title: t(`common.status.${status}`),
    state: 'upcoming',
  }));
  return (
    <Section title={t('orders.detail.timeline')}>
      <ContentCard>
        {visibleEvents.length < events.length && (
          <Button
            variant="ghost"
            label={t('orders.detail.showEarlier')}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <Timeline entries={[...visibleEvents.map(buildEventEntry), ...upcomingEntries]} />
      </ContentCard>
    </Section>
  );
}
