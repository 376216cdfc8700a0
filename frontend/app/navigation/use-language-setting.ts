import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { showErrorToast } from '../../src/components';
import { useScreenAdapters } from '../../src/device/screen-adapters-context';
import { useSession, useSessionCommands } from '../../src/hooks/use-session';
import { useSettings } from '../../src/hooks/use-settings';
import { i18n, resolveLanguage } from '../../src/i18n';

/** Applies the chosen or the device's language to the app, and to the account, in whose language the hub writes mail. */
export function useLanguageSetting(): void {
  const { getLanguageTags } = useScreenAdapters();
  const { status, user } = useSession();
  const { updatePreferences } = useSessionCommands();
  const language = useSettings().languageOverride ?? resolveLanguage(getLanguageTags());
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  const updateAccountLanguage = useEffectEvent(() => {
    if (status === 'signedIn' && user?.language !== language) {
      updatePreferences({ language }).catch(showErrorToast);
    }
  });
  // `user.language` is no dependency, or two devices in different languages would overwrite it in turn.
  useEffect(() => updateAccountLanguage(), [status, language]);
}
