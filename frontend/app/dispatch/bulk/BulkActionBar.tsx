import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE, STATUS_APPEARANCE, type IconName } from '../../../constants';
import { AppText, Button, ButtonRow, HStack, IconButton, VStack } from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useFormatters } from '../../../src/lib';
import type { BoardItem } from '../board/board-items';
import { useBoardLayout } from '../board/use-board-layout';
import { calculateTotals } from '../totals';
import { BULK_ACTIONS, isActionApplicable, type BulkAction } from './bulk-plan';

export const BULK_ACTION_ICONS: Record<BulkAction, IconName> = {
  assign: 'material:truck-outline',
  post: STATUS_APPEARANCE.posted.icon,
  reschedule: STATUS_APPEARANCE.scheduled.icon,
  close: STATUS_APPEARANCE.closed.icon,
};

interface BulkActionBarProps {
  items: readonly BoardItem[];
  /** True while a floating detail pane covers the right part of the footer. */
  isBesidePane: boolean;
  onChoose: (action: BulkAction) => void;
  onClear: () => void;
}

/** Sums up the checked cards, and offers each action that applies to at least one of them. */
export function BulkActionBar({ items, isBesidePane, onChoose, onClear }: BulkActionBarProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmounts } = useFormatters();
  const user = useCurrentUser();
  const layout = useBoardLayout();
  const isSingleRow = (layout === 'landscape' || layout === 'phoneLandscape') && !isBesidePane;
  const actions = BULK_ACTIONS.filter((action) =>
    items.some((item) => isActionApplicable(action, item, user)),
  );

  return (
    <VStack
      gap="sm"
      style={[isSingleRow && styles.singleRow, isBesidePane && styles.besidePane]}
      testID="bulk-action-bar"
    >
      <HStack isFlexible={isSingleRow} style={isSingleRow && styles.summary}>
        <VStack gap="none" isFlexible align={isSingleRow ? 'flex-end' : undefined}>
          <AppText variant="strong">{t('dispatch.bulk.selectedCount', { count: items.length })}</AppText>
          <AppText variant="caption">{formatAmounts(calculateTotals(items))}</AppText>
        </VStack>
        <IconButton icon="close" label={t('dispatch.bulk.clearSelection')} onPress={onClear} />
      </HStack>
      <View style={styles.buttons}>
        <ButtonRow>
          {actions.map((action, index) => (
            <Button
              key={action}
              variant={index === 0 ? 'filled' : 'outline'}
              icon={isSingleRow ? BULK_ACTION_ICONS[action] : undefined}
              label={t(`dispatch.bulk.action.${action}`)}
              onPress={() => onChoose(action)}
            />
          ))}
        </ButtonRow>
      </View>
    </VStack>
  );
}

const styles = StyleSheet.create({
  // The buttons are on the left, where they stay when a detail pane opens.
  singleRow: { flexDirection: 'row-reverse', alignItems: 'center' },
  besidePane: { marginRight: SIZE.floatingPaneWidth },
  summary: { minWidth: 200 },
  buttons: { flexShrink: 1 },
});
