import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { CORNER, createThemedStyles, SPACE } from '../../constants';
import { AppText, Icon, IconSquare, TouchTarget } from '../../src/components';
import type { TabEntry } from './route-registry';
import { TabCount } from './TabCount';

interface TabButtonProps {
  tab: TabEntry;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An icon above its label, for the bottom bar and the rail. */
export function CompactTabButton({ tab, isSelected, onPress, style }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <TouchTarget
      role="tab"
      aria-label={t(tab.labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.compactButton, style]}
      testID={`tab-${tab.name}`}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={tab.icon} size={22} color={color} />
        <View style={styles.count}>
          <TabCount tab={tab} />
        </View>
      </View>
      <AppText variant="micro" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {t(tab.labelKey)}
      </AppText>
    </TouchTarget>
  );
}

export function SidebarTabButton({ tab, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <TouchTarget
      role="tab"
      aria-label={t(tab.labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.sidebarButton, isSelected && styles.selectedSidebarButton]}
      testID={`tab-${tab.name}`}
    >
      <IconSquare icon={tab.icon} tone={isSelected ? 'teal' : 'grey'} size={34} />
      <AppText variant="strong" color={isSelected ? 'primary' : 'textSecondary'} style={styles.sidebarLabel}>
        {t(tab.labelKey)}
      </AppText>
      <TabCount tab={tab} />
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  compactButton: { alignItems: 'center', justifyContent: 'center', gap: 2, paddingVertical: 6 },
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
