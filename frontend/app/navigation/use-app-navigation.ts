import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParams } from './types';

type AppNavigation = NativeStackNavigationProp<RootStackParams>;

/** The root stack, from any screen or tab. */
export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
