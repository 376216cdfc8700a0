import { passwordChangeRequestSchema } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdaptiveSheet, Banner, Button, PasswordField, showToast, useAsyncPress } from '../../src/components';
import { useCurrentUser, useSessionCommands } from '../../src/hooks/use-session';
import { useIsOnline } from '../../src/hooks/use-sync';
import { describeErrorCode, useSchemaForm } from '../../src/lib';
import { NewPasswordField } from './CredentialFields';

/** Open while it is mounted, so that closing it also drops the typed passwords. */
export function PasswordChangeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const { changePassword } = useSessionCommands();
  const isOnline = useIsOnline();
  const form = useSchemaForm(passwordChangeRequestSchema, { currentPassword: '', newPassword: '' });
  const requestError = form.formState.errors.root?.message;

  const { isPending, handlePress: submitForm } = useAsyncPress(
    form.handleSubmit(async (request) => {
      const result = await changePassword(request);
      if (result.ok) {
        showToast(t('account.passwordChange.done'));
        onClose();
      } else if (result.code === 'invalidCredentials') {
        form.setError('currentPassword', { message: t('account.passwordChange.wrongPassword') });
      } else {
        form.setError('root', { message: describeErrorCode(result.code) });
      }
    }),
  );

  return (
    <AdaptiveSheet
      isOpen
      title={t('account.passwordChange.title')}
      subtitle={email}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={t('account.passwordChange.submit')} isLoading={isPending} onPress={submitForm} />
      }
    >
      {!isOnline && (
        <Banner tone="amber" icon="cloud-offline-outline" message={t('account.passwordChange.offline')} />
      )}
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('account.passwordChange.currentPassword')}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={submitForm} />
      {requestError ? <Banner tone="red" message={requestError} /> : null}
    </AdaptiveSheet>
  );
}
