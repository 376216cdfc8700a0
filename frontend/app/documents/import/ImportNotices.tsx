import { hasWindowEnded } from '@stammweg/domain';
import type { ImportEntry, ImportPlan, ImportResolution } from '@stammweg/domain/eldat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useFormatters, useToday } from '../../../src/lib';

const OUTCOMES_WITHOUT_EFFECT = ['duplicate', 'outdated', 'locked', 'ignored'] as const;

function writesTransport({ change }: ImportEntry): boolean {
  return change?.kind === 'createOrder' || change?.kind === 'amendOrder';
}

function amendsAcceptedOrder({ outcome, existing }: ImportEntry): boolean {
  return outcome === 'amend' && existing?.order.status === 'accepted';
}

/** What the user should know before they confirm an import. */
export function ImportNotices({
  plan,
  resolution,
}: {
  plan: ImportPlan;
  resolution: ImportResolution;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { orgId } = useCurrentUser();
  const today = useToday();
  const { notices, clearanceDate, content } = plan.file;
  const outcomes = resolution.entries.map(({ outcome }) => outcome);
  const isOwnDocument = plan.partners.some(
    ({ role, organisation }) => role === 'client' && organisation?.id === orgId,
  );
  const openCount = resolution.openKeys.length;

  const warnings = [
    openCount > 0 && t('documents.import.unmatchedCount', { count: openCount }),
    ...notices.map((notice) => t(`documents.import.notice.${notice}`)),
    !content.readyForPickup && t('documents.import.notice.notReady'),
    clearanceDate !== null &&
      clearanceDate > today &&
      t('documents.import.notice.laterClearance', { date: formatDay(clearanceDate) }),
    hasWindowEnded(content.windowEnd, today) &&
      resolution.entries.some(writesTransport) &&
      t('documents.import.notice.windowEnded'),
    resolution.entries.some(amendsAcceptedOrder) && t('documents.import.notice.reconfirmation'),
    isOwnDocument && outcomes.includes('create') && t('documents.import.notice.ownDocument'),
  ].filter((warning) => warning !== false);

  return (
    <>
      {OUTCOMES_WITHOUT_EFFECT.filter((outcome) => outcomes.includes(outcome)).map((outcome) => (
        <Banner
          key={outcome}
          tone={outcome === 'locked' ? 'amber' : 'blue'}
          message={t(`documents.import.outcomeHint.${outcome}`)}
        />
      ))}
      {warnings.map((warning) => (
        <Banner key={warning} tone="amber" message={warning} />
      ))}
    </>
  );
}
