import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { CodeRedemptionScreen } from '../account/CodeRedemptionScreen';
import { CodeRequestScreen } from '../account/CodeRequestScreen';
import { SignInScreen } from '../account/SignInScreen';
import { ScreenBoundary } from './ScreenBoundary';
import type { SignedOutStackParams } from './types';
import { useStackScreenOptions } from './use-stack-screen-options';

const Stack = createNativeStackNavigator<SignedOutStackParams>();

export function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={useStackScreenOptions()}
      screenLayout={({ route, navigation, children }) => (
        <ScreenBoundary onBack={route.name === 'SignIn' ? null : navigation.goBack}>
          {children}
        </ScreenBoundary>
      )}
    >
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CodeRequest" component={CodeRequestScreen} />
      <Stack.Screen name="CodeRedemption" component={CodeRedemptionScreen} />
    </Stack.Navigator>
  );
}
