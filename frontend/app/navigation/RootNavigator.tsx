import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../../constants';
import { AppText, BrandMark, EmptyView, OverlayProvider, ScreenFrame } from '../../src/components';
import { useSession, useSessionCommands } from '../../src/hooks/use-session';
import { SyncAlertDialog } from '../account/SyncAlertDialog';
import { SignedInStack } from './SignedInStack';
import { SignedOutStack } from './SignedOutStack';
import { useLanguageSetting } from './use-language-setting';
import { useNavigationTheme } from './use-navigation-theme';

/** Continues the splash screen until the fonts and the stored session have loaded. */
export function LaunchView(): ReactElement {
  return (
    <View style={useStyles().launch}>
      <BrandMark size={200} />
    </View>
  );
}

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { status, user, startError } = useSession();
  const { retryStart } = useSessionCommands();
  const theme = useNavigationTheme();
  useLanguageSetting();

  if (status === 'loading') return <LaunchView />;
  if (status === 'unavailable') {
    return (
      <ScreenFrame title={t('common.appName')}>
        <EmptyView
          icon="alert-circle-outline"
          tone="red"
          title={t('account.startFailure.title')}
          message={t('account.startFailure.message')}
          action={{ label: t('common.button.retry'), onPress: retryStart }}
        />
        <AppText variant="caption" align="center" selectable>
          {t('account.startFailure.detail', { detail: startError })}
        </AppText>
      </ScreenFrame>
    );
  }

  const signedInUser = status === 'signedIn' ? user : null;
  return (
    // The key drops the previous user's screens, sheets and dialogs.
    <NavigationContainer key={signedInUser?.id} theme={theme} documentTitle={{ enabled: false }}>
      <OverlayProvider>
        {signedInUser ? <SignedInStack user={signedInUser} /> : <SignedOutStack />}
        {signedInUser && <SyncAlertDialog />}
      </OverlayProvider>
    </NavigationContainer>
  );
}

const useStyles = createThemedStyles((palette) => ({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.brand },
}));
