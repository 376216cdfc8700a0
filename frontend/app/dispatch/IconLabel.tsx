import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type Appearance } from '../../constants';
import { AppText, Icon } from '../../src/components';

/** A `ToneChip` without its padding and background, for cards too narrow for one. */
export function IconLabel({ icon, tone, label }: Appearance & { label: string }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={14} tone={tone} />
      <AppText variant="label" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
