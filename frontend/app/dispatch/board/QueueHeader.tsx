import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CORNER, SIZE, SPACE, usePalette } from '../../../constants';
import {
  AppText,
  CheckboxIndicator,
  HStack,
  Icon,
  TouchTarget,
  useAsyncPress,
} from '../../../src/components';
import { useFormatters, useIsPhoneLandscape } from '../../../src/lib';
import { ATTENTION_APPEARANCE } from '../attention';
import { IconLabel } from '../IconLabel';
import { QUEUE_APPEARANCE } from './queues';
import type { BoardQueue } from './use-board-queues';
import type { BoardSelection } from './use-board-selection';

interface QueueHeaderProps {
  queue: BoardQueue;
  selection: BoardSelection;
  isNarrow?: boolean;
}

function SelectAllCheckbox({ queue, selection }: QueueHeaderProps): ReactElement {
  const { t } = useTranslation();
  const checkedCount = selection.checkedItems.filter((item) => item.queue === queue.name).length;
  const isChecked =
    checkedCount >= queue.itemCount && queue.items.every(({ id }) => selection.checkedIds.has(id));
  const { handlePress } = useAsyncPress(async () =>
    selection.setItemsChecked(await queue.loadAllItems(), !isChecked),
  );
  return (
    <TouchTarget
      role="checkbox"
      aria-checked={isChecked}
      aria-label={t('dispatch.board.selectAll', { name: t(`dispatch.queue.${queue.name}`) })}
      onPress={handlePress}
      style={styles.checkbox}
    >
      <CheckboxIndicator isChecked={isChecked} />
    </TouchTarget>
  );
}

export function QueueHeader({ queue, selection, isNarrow }: QueueHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatNumber } = useFormatters();
  const { tone, icon } = QUEUE_APPEARANCE[queue.name];
  const backgroundColor = usePalette().tones[tone].background;
  const isSingleRow = useIsPhoneLandscape();
  const title = t(`dispatch.queue.${queue.name}`);

  return (
    <View
      style={[
        styles.header,
        isNarrow && styles.narrowHeader,
        isSingleRow && styles.singleRowHeader,
        { backgroundColor },
      ]}
      testID={`queue-header-${queue.name}`}
    >
      <HStack gap="xs" style={styles.firstLine}>
        <Icon name={icon} size={18} tone={tone} />
        <AppText variant={isNarrow ? 'heading' : 'strong'} tone={tone} style={styles.title}>
          {isNarrow ? formatNumber(queue.itemCount) : title}
        </AppText>
      </HStack>
      {isNarrow && (
        <AppText role="heading" variant="label" tone={tone}>
          {title}
        </AppText>
      )}
      <View style={styles.totals}>
        {queue.totals.map((total) => (
          <AppText key={total.unit} variant="caption" tone={tone}>
            {formatAmount(total)}
          </AppText>
        ))}
        {queue.overdueCount > 0 && (
          <IconLabel
            {...ATTENTION_APPEARANCE.overdue}
            label={t('dispatch.board.overdueCount', { count: queue.overdueCount })}
          />
        )}
      </View>
      {queue.itemCount > 0 && <SelectAllCheckbox queue={queue} selection={selection} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 2, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm, borderRadius: CORNER.md },
  narrowHeader: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  singleRowHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingRight: SIZE.touchTarget,
  },
  firstLine: { marginRight: SPACE.xl, minHeight: SPACE.xl },
  title: { flexShrink: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.md },
  checkbox: { position: 'absolute', top: 1, right: 1, alignItems: 'flex-end', padding: SPACE.xs },
});
