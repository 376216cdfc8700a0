import { DISPLAY_STATUSES, type DisplayStatus } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChip } from '../../../src/components';
import type { FilterControlProps } from './filter-selection';

/** One counted chip for each status that is selected or has matching orders. */
export function StatusChips({ counts, selection, onChange }: FilterControlProps): ReactElement {
  const { t } = useTranslation();
  const { displayStatuses: selectedStatuses = [] } = selection;
  const countsByStatus = counts?.countsByStatus ?? {};

  function toggleStatus(status: DisplayStatus): void {
    const statuses = selectedStatuses.includes(status)
      ? selectedStatuses.filter((selectedStatus) => selectedStatus !== status)
      : [...selectedStatuses, status];
    onChange({ ...selection, displayStatuses: statuses.length > 0 ? statuses : undefined });
  }

  return (
    <>
      {DISPLAY_STATUSES.filter((status) => status in countsByStatus || selectedStatuses.includes(status)).map(
        (status) => (
          <ChoiceChip
            key={status}
            role="checkbox"
            label={t(`common.status.${status}`)}
            count={countsByStatus[status] ?? 0}
            isSelected={selectedStatuses.includes(status)}
            onPress={() => toggleStatus(status)}
          />
        ),
      )}
    </>
  );
}
