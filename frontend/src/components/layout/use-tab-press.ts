import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation, type ParamListBase } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onPress` when the tab of the enclosing screen is pressed while `isEnabled`. */
export function useTabPress(isEnabled: boolean, onPress: () => void): void {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const handleTabPress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) return undefined;
    return navigation.addListener('tabPress', () => handleTabPress());
  }, [isEnabled, navigation]);
}
