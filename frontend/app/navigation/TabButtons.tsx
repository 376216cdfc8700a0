import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER, createThemedStyles, SPACE } from '../../constants';
import { AppText, CountBadge, Icon, IconSquare, TouchTarget } from '../../src/components';
import type { TabEntry } from './route-registry';
import { useTabCount } from './use-tab-count';

interface TabButtonProps {
  tab: TabEntry;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

function TabTarget({
  tab,
  count,
  isSelected,
  ...targetProps
}: TabButtonProps & { count: number; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <TouchTarget
      role="tab"
      aria-label={t(tab.labelKey)}
      aria-selected={isSelected}
      accessibilityValue={count > 0 ? { text: String(count) } : undefined}
      testID={`tab-${tab.name}`}
      {...targetProps}
    />
  );
}

/** An icon above its label, for the bottom bar and the rail. */
export function CompactTabButton({ tab, isSelected, onPress, style }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useTabCount(tab);
  const label = t(tab.labelKey);
  // A label wraps between its words, and a single word shrinks instead of breaking.
  const maxLineCount = label.split(' ').length;
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <TabTarget
      tab={tab}
      count={count}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.compactButton, style]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={tab.icon} size={22} color={color} />
        <View style={styles.count}>
          <CountBadge count={count} />
        </View>
      </View>
      <AppText
        variant="micro"
        color={color}
        align="center"
        numberOfLines={maxLineCount}
        adjustsFontSizeToFit
        style={styles.compactLabel}
      >
        {label}
      </AppText>
    </TabTarget>
  );
}

export function SidebarTabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useTabCount(tab);
  return (
    <TabTarget
      tab={tab}
      count={count}
      isSelected={isSelected}
      onPress={onPress}
      style={[styles.sidebarButton, isSelected && styles.selectedSidebarButton]}
    >
      <IconSquare icon={tab.icon} tone={isSelected ? 'teal' : 'grey'} size={34} />
      <AppText variant="strong" color={isSelected ? 'primary' : 'textSecondary'} style={styles.sidebarLabel}>
        {t(tab.labelKey)}
      </AppText>
      <CountBadge count={count} />
    </TabTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  compactButton: { alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: 6 },
  // A fixed line height does not shrink, so iOS would reduce a label that is slightly too high to its minimum.
  compactLabel: { lineHeight: undefined },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.lg,
  },
  selectedIndicator: { backgroundColor: palette.primaryWash },
  count: { position: 'absolute', top: -4, right: -2 },
  sidebarButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.sm,
    borderRadius: CORNER.lg,
    borderWidth: 1,
    borderColor: palette.inset,
  },
  selectedSidebarButton: {
    backgroundColor: palette.surface,
    borderColor: palette.line,
    boxShadow: `0 2px 8px ${palette.shadow}`,
  },
  sidebarLabel: { flex: 1 },
}));
