import type { DisplayStatus, SyncState } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  CORNER,
  createThemedStyles,
  SPACE,
  STATUS_APPEARANCE,
  SYNC_STATE_APPEARANCE,
  usePalette,
  type ColorTone,
  type IconName,
} from '../../../constants';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { HStack } from '../layout/Stacks';

const MAX_DISPLAYED_COUNT = 99;

interface ToneChipProps {
  label: string;
  tone?: ColorTone;
  icon?: IconName;
}

export function ToneChip({ label, tone = 'grey', icon }: ToneChipProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette().tones[tone].background;
  return (
    <HStack gap="xs" style={[styles.chip, { backgroundColor }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <AppText variant="label" tone={tone} style={styles.chipLabel}>
        {label}
      </AppText>
    </HStack>
  );
}

export function StatusChip({ status }: { status: DisplayStatus }): ReactElement {
  const { t } = useTranslation();
  return <ToneChip label={t(`common.status.${status}`)} {...STATUS_APPEARANCE[status]} />;
}

interface SyncStateMarkProps {
  syncState: SyncState;
  isIconOnly?: boolean;
}

export function SyncStateMark({ syncState, isIconOnly }: SyncStateMarkProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = SYNC_STATE_APPEARANCE[syncState];
  const label = t(`common.syncState.${syncState}`);
  if (isIconOnly) {
    return (
      <View accessible role="img" aria-label={label}>
        <Icon name={icon} size={18} tone={tone} />
      </View>
    );
  }
  return (
    <HStack gap="xs">
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant="label" tone={tone}>
        {label}
      </AppText>
    </HStack>
  );
}

/** Renders nothing for a `count` of 0. */
export function CountBadge({ count, isAlert }: { count: number; isAlert?: boolean }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.count, isAlert && styles.alertCount]}>
      <AppText variant="micro" color={isAlert ? 'onDanger' : 'onPrimaryFill'} isTabular>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.full,
  },
  chipLabel: { flexShrink: 1 },
  count: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.full,
    backgroundColor: palette.primaryFill,
  },
  alertCount: { backgroundColor: palette.danger },
}));
