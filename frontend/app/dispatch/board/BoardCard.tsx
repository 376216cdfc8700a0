import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER, createThemedStyles, SPACE, usePalette } from '../../../constants';
import { AppText, CheckboxIndicator, TouchTarget } from '../../../src/components';
import { joinMetaParts, useFormatters } from '../../../src/lib';
import { IconLabel } from '../IconLabel';
import type { BoardItem } from './board-items';
import type { BoardSelection } from './use-board-selection';
import { useCardContent } from './use-card-content';

export interface CardHandlers {
  onOpen: (item: BoardItem) => void;
  onCheckedChange: BoardSelection['setItemsChecked'];
}

interface BoardCardProps extends CardHandlers {
  item: BoardItem;
  today: string;
  /** For one of six columns: a line per fact, and no destination. */
  isNarrow: boolean;
  isChecked: boolean;
  isOpen: boolean;
}

export const BoardCard = memo(function BoardCard({
  item,
  today,
  isNarrow,
  isChecked,
  isOpen,
  onOpen,
  onCheckedChange,
}: BoardCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tones } = usePalette();
  const amountText = useFormatters().formatAmount(item);
  const { reference, haulierName, destinationName, progressText, labels, warnings } = useCardContent(
    item,
    today,
  );
  const lines = isNarrow
    ? [item.articleName, haulierName, progressText ?? reference]
    : [
        joinMetaParts([reference, item.articleName]),
        destinationName && `→ ${destinationName}`,
        joinMetaParts([progressText, haulierName]),
      ];

  return (
    <View
      style={[styles.card, isChecked && styles.checkedCard, isOpen && styles.openCard]}
      testID="board-card"
    >
      <TouchTarget accessibilityState={{ selected: isOpen }} onPress={() => onOpen(item)}>
        <View style={[styles.content, !isNarrow && styles.widePadding]}>
          <View style={isNarrow ? styles.stackedHeading : styles.inlineHeading}>
            <AppText variant="strong" color="primary" isTabular style={styles.amount}>
              {amountText}
            </AppText>
            <AppText variant={isNarrow ? 'label' : 'strong'} style={!isNarrow && styles.fill}>
              {item.locationName}
            </AppText>
          </View>
          <AppText variant="caption">{lines.filter(Boolean).join('\n')}</AppText>
          {labels.map((label) => (
            <IconLabel key={label.icon} {...label} />
          ))}
        </View>
        {warnings.map((warning) => (
          <View
            key={warning.icon}
            style={[
              styles.warning,
              !isNarrow && styles.widePadding,
              { backgroundColor: tones[warning.tone].background },
            ]}
          >
            <IconLabel {...warning} />
          </View>
        ))}
      </TouchTarget>
      <TouchTarget
        role="checkbox"
        aria-checked={isChecked}
        aria-label={t('dispatch.board.select', {
          name: joinMetaParts([item.locationName, reference, amountText]),
        })}
        onPress={() => onCheckedChange([item], !isChecked)}
        style={styles.checkbox}
      >
        <CheckboxIndicator isChecked={isChecked} />
      </TouchTarget>
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  card: {
    marginBottom: SPACE.sm,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.surface,
    overflow: 'hidden',
  },
  checkedCard: { borderColor: palette.primary },
  openCard: { borderColor: palette.primary, backgroundColor: palette.selection },
  content: { gap: 2, padding: SPACE.sm },
  widePadding: { paddingHorizontal: SPACE.md },
  stackedHeading: { gap: SPACE.xs },
  inlineHeading: { flexDirection: 'row-reverse', gap: SPACE.sm },
  fill: { flex: 1 },
  // Keeps the amount clear of the checkbox.
  amount: { marginRight: SPACE.xl + SPACE.xs },
  warning: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
  checkbox: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: SPACE.xs },
}));
