import { LANGUAGES } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ColumnGrid,
  confirmAction,
  ContentCard,
  Divider,
  KeyValueRow,
  ListRow,
  RadioRow,
  RowGroup,
  ScreenFrame,
  Section,
  showErrorToast,
  SwitchRow,
  VStack,
} from '../../src/components';
import { useOwnOrganisation } from '../../src/hooks/use-master-data';
import { useCurrentUser, useSessionCommands } from '../../src/hooks/use-session';
import { useSettings, useUpdateSettings } from '../../src/hooks/use-settings';
import { useSyncStatus } from '../../src/hooks/use-sync';
import { DeviceDataSection } from './DeviceDataSection';
import { PasswordChangeSheet } from './PasswordChangeSheet';
import { countPendingRecords, describePendingRecords } from './sync-summary';
import { UserSummary } from './UserSummary';

function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { data: organisation } = useOwnOrganisation();
  const { updatePreferences } = useSessionCommands();
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  return (
    <Section title={t('account.settings.account')}>
      <ContentCard>
        <UserSummary user={user} />
        <Divider />
        {organisation && (
          <KeyValueRow isStacked label={t('account.settings.organisation')} value={organisation.name} />
        )}
        <KeyValueRow isStacked label={t('account.email')} value={user.email} />
      </ContentCard>
      <RowGroup>
        <SwitchRow
          icon="mail-outline"
          label={t('account.settings.notifications')}
          description={t('account.settings.notificationsHint')}
          isChecked={user.emailNotifications}
          onChange={(emailNotifications) => updatePreferences({ emailNotifications }).catch(showErrorToast)}
        />
        <ListRow
          icon="key-outline"
          title={t('account.passwordChange.title')}
          onPress={() => setIsChangingPassword(true)}
        />
      </RowGroup>
      {isChangingPassword && <PasswordChangeSheet onClose={() => setIsChangingPassword(false)} />}
    </Section>
  );
}

function LanguageSection(): ReactElement {
  const { t } = useTranslation();
  const { languageOverride } = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Section title={t('account.settings.language')}>
      <RowGroup>
        <RadioRow
          label={t('account.settings.deviceLanguage')}
          isChecked={languageOverride === null}
          onChange={() => updateSettings({ languageOverride: null })}
        />
        {LANGUAGES.map((language) => (
          <RadioRow
            key={language}
            label={t(`account.settings.languageName.${language}`)}
            isChecked={languageOverride === language}
            onChange={() => updateSettings({ languageOverride: language })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSessionCommands();
  const status = useSyncStatus();
  const hasPendingRecords = countPendingRecords(status) > 0;
  const hasUnsentWork = hasPendingRecords || status.failedCount > 0;

  function describeUnsentWork(): string {
    const lines = [
      hasPendingRecords && describePendingRecords(t, status),
      status.failedCount > 0 && t('account.sync.failed', { count: status.failedCount }),
    ].filter(Boolean);
    return `${lines.join('\n')}\n\n${t('account.signOut.unsent')}`;
  }

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: hasUnsentWork ? 'warning-outline' : 'log-out-outline',
      title: t('account.signOut.title'),
      message: hasUnsentWork ? describeUnsentWork() : t('account.signOut.message'),
      confirmLabel: t('account.signOut.button'),
      isDestructive: hasUnsentWork,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Button
      variant="dangerOutline"
      icon="log-out-outline"
      label={t('account.signOut.button')}
      onPress={confirmSignOut}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('common.tab.settings')}>
      <ColumnGrid minColumnWidth={360} maxColumns={2} gap="xl">
        <VStack gap="xl">
          <DeviceDataSection />
          <LanguageSection />
        </VStack>
        <VStack gap="xl">
          <AccountSection />
          <SignOutButton />
        </VStack>
      </ColumnGrid>
    </ScreenFrame>
  );
}
