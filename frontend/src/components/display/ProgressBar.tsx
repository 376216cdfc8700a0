import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CORNER, createThemedStyles, usePalette, type ColorName } from '../../../constants';

interface ProgressBarProps {
  /** Announced, not shown. */
  label: string;
  /** From 0 to 1. Other values are clamped. */
  fraction: number;
  /** A paler bar behind the first, such as the requested quantity behind the hauled one. */
  secondaryFraction?: number;
  color?: ColorName;
}

function toPercent(fraction: number): number {
  return Number.isNaN(fraction) ? 0 : Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
}

export function ProgressBar({
  label,
  fraction,
  secondaryFraction = 0,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette()[color];
  const percent = toPercent(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.bar,
          styles.secondaryBar,
          { backgroundColor, width: `${toPercent(secondaryFraction)}%` },
        ]}
      />
      <View style={[styles.bar, { backgroundColor, width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: { height: 8, borderRadius: CORNER.full, backgroundColor: palette.line, overflow: 'hidden' },
  bar: { position: 'absolute', height: '100%', borderRadius: CORNER.full },
  secondaryBar: { opacity: 0.35 },
}));
