import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../constants';
import type { TabEntry } from './route-registry';
import { CompactTabButton } from './TabButtons';

export interface NavigationBarProps {
  tabs: readonly TabEntry[];
  selectedName: string | undefined;
  onSelect: (name: TabEntry['name']) => void;
}

export function BottomBar({ tabs, selectedName, onSelect }: NavigationBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {tabs.map((tab) => (
        <CompactTabButton
          key={tab.name}
          tab={tab}
          isSelected={tab.name === selectedName}
          onPress={() => onSelect(tab.name)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.surface,
  },
  // Widths follow the labels, so that a long German label is not cut off.
  button: { flexGrow: 1, flexShrink: 1, minHeight: 62 },
}));
