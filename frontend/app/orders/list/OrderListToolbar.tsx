import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar, ChoiceChip, HStack, IconButton, SearchInput, VStack } from '../../../src/components';
import { useArticles } from '../../../src/hooks/use-master-data';
import { useFormatters } from '../../../src/lib';
import { PullProgressBar } from '../../account/PullProgressBar';
import { countActiveFilters, type FilterControlProps } from './filter-selection';
import { OrderFilterSheet } from './OrderFilterSheet';
import { StatusChips } from './StatusChips';

/** Renders nothing without a `label`. */
function RemovableChip({
  label,
  onRemove,
}: {
  label: string | undefined;
  onRemove: () => void;
}): ReactElement | null {
  return label ? (
    <ChoiceChip role="checkbox" icon="close" label={label} isSelected onPress={onRemove} />
  ) : null;
}

/** The active filters that only the sheet can set. */
function SheetFilterChips({ selection, onChange }: FilterControlProps): ReactElement {
  const { t } = useTranslation();
  const { formatWindow } = useFormatters();
  const { type, articleCode, dateFrom = null, dateTo = null } = selection;
  const article = useArticles().data?.find(({ code }) => code === articleCode);
  return (
    <>
      <RemovableChip
        label={type && t(`orders.filter.types.${type}`)}
        onRemove={() => onChange({ ...selection, type: undefined })}
      />
      <RemovableChip
        label={article?.name}
        onRemove={() => onChange({ ...selection, articleCode: undefined })}
      />
      <RemovableChip
        label={dateFrom || dateTo ? formatWindow(dateFrom, dateTo) : undefined}
        onRemove={() => onChange({ ...selection, dateFrom: undefined, dateTo: undefined })}
      />
    </>
  );
}

function UnreadChip({ counts, selection, onChange }: FilterControlProps): ReactElement | null {
  const { t } = useTranslation();
  const { isUnread = false, ...otherFilters } = selection;
  const unreadSelection = { ...selection, isUnread: true };
  const unreadCount = counts?.unreadCount ?? 0;
  if (unreadCount === 0 && !isUnread) return null;
  return (
    <ChoiceChip
      role="checkbox"
      label={t('orders.list.unread')}
      count={unreadCount}
      isSelected={isUnread}
      onPress={() => onChange(isUnread ? otherFilters : unreadSelection)}
    />
  );
}

interface OrderListToolbarProps extends FilterControlProps {
  search: string;
  onSearchChange: (search: string) => void;
  /** Names the filter that the list was opened with, if there is one. */
  presetLabel: string | undefined;
  onRemovePreset: () => void;
}

export function OrderListToolbar({
  search,
  onSearchChange,
  presetLabel,
  onRemovePreset,
  ...controlProps
}: OrderListToolbarProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasActiveFilters = countActiveFilters(controlProps.selection) > 0;
  return (
    <>
      <HStack>
        <VStack isFlexible>
          <SearchInput
            value={search}
            onChangeText={onSearchChange}
            placeholder={t('orders.list.searchPlaceholder')}
          />
        </VStack>
        <IconButton
          variant={hasActiveFilters ? 'filled' : 'outline'}
          icon="options-outline"
          label={t('orders.filter.title')}
          onPress={() => setIsSheetOpen(true)}
        />
      </HStack>
      <ChipBar label={t('orders.filter.title')}>
        <RemovableChip label={presetLabel} onRemove={onRemovePreset} />
        {!presetLabel && (
          <ChoiceChip
            role="checkbox"
            label={t('common.term.all')}
            isSelected={!hasActiveFilters}
            onPress={() => controlProps.onChange({})}
          />
        )}
        <SheetFilterChips {...controlProps} />
        <UnreadChip {...controlProps} />
        <StatusChips {...controlProps} />
      </ChipBar>
      <PullProgressBar />
      {isSheetOpen && <OrderFilterSheet {...controlProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
