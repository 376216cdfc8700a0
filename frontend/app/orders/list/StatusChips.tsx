import { DISPLAY_STATUSES, type DisplayStatus } from '@stammweg/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChip } from '../../../src/components';
import type { FilterControlProps, FilterSelection } from './filter-selection';

function toggleStatus(selection: FilterSelection, status: DisplayStatus): FilterSelection {
  const { displayStatuses: selectedStatuses = [] } = selection;
  const statuses = selectedStatuses.includes(status)
    ? selectedStatuses.filter((selectedStatus) => selectedStatus !== status)
    : [...selectedStatuses, status];
  return { ...selection, displayStatuses: statuses.length > 0 ? statuses : undefined };
}

interface StatusFilterChipProps extends Pick<FilterControlProps, 'onChange'> {
  status: DisplayStatus;
  count: number;
  isSelected: boolean;
}

const StatusFilterChip = memo(function StatusFilterChip({
  status,
  count,
  isSelected,
  onChange,
}: StatusFilterChipProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceChip
      role="checkbox"
      label={t(`common.status.${status}`)}
      count={count}
      isSelected={isSelected}
      onPress={() => onChange((selection) => toggleStatus(selection, status))}
    />
  );
});

/** One counted chip for each status that is selected or has matching orders. */
export function StatusChips({ counts, selection, onChange }: FilterControlProps): ReactElement {
  const { displayStatuses: selectedStatuses = [] } = selection;
  const countsByStatus = counts?.countsByStatus ?? {};
  return (
    <>
      {DISPLAY_STATUSES.filter((status) => status in countsByStatus || selectedStatuses.includes(status)).map(
        (status) => (
          <StatusFilterChip
            key={status}
            status={status}
            count={countsByStatus[status] ?? 0}
            isSelected={selectedStatuses.includes(status)}
            onChange={onChange}
          />
        ),
      )}
    </>
  );
}
