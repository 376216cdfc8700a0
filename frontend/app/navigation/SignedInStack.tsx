import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { User } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { usePhotoRecovery } from '../media/use-photo-recovery';
import { MainTabs } from './MainTabs';
import { STACK_SCREENS } from './route-registry';
import { ScreenBoundary } from './ScreenBoundary';
import type { RootStackParams } from './types';
import { useStackScreenOptions } from './use-stack-screen-options';

const Stack = createNativeStackNavigator<RootStackParams>();

export function SignedInStack({ user }: { user: User }): ReactElement {
  usePhotoRecovery();

  return (
    <Stack.Navigator
      screenOptions={useStackScreenOptions()}
      screenLayout={({ route, navigation, children }) => (
        <ScreenBoundary onBack={route.name === 'Tabs' ? null : navigation.goBack}>{children}</ScreenBoundary>
      )}
    >
      <Stack.Screen name="Tabs">{() => <MainTabs user={user} />}</Stack.Screen>
      {STACK_SCREENS.map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
