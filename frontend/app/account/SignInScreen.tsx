import { signInRequestSchema } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, Button, Divider, PasswordField, useAsyncPress, VStack } from '../../src/components';
import { useSession, useSessionCommands } from '../../src/hooks/use-session';
import { describeErrorCode, useSchemaForm } from '../../src/lib';
import type { SignedOutScreenProps } from '../navigation/types';
import { EmailField } from './CredentialFields';
import { SignInFrame } from './SignInFrame';

const SIGN_OUT_REASON_KEYS = {
  expired: 'account.signIn.expired',
  deactivated: 'common.error.accountDeactivated',
} as const;

export function SignInScreen({ navigation }: SignedOutScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { lastEmail, signOutReason } = useSession();
  const { signIn } = useSessionCommands();
  const form = useSchemaForm(signInRequestSchema, { email: lastEmail ?? '', password: '' });
  const requestError = form.formState.errors.root?.message;

  const { isPending, handlePress: submitForm } = useAsyncPress(
    form.handleSubmit(async (credentials) => {
      const result = await signIn(credentials);
      if (result.ok) return;
      const message =
        result.code === 'unreachable' ? t('account.signIn.unreachable') : describeErrorCode(result.code);
      form.setError('root', { message });
    }),
  );

  return (
    <SignInFrame title={t('account.signIn.title')} subtitle={t('account.signIn.subtitle')}>
      {signOutReason && !requestError && (
        <Banner tone="amber" message={t(SIGN_OUT_REASON_KEYS[signOutReason])} />
      )}
      <EmailField
        control={form.control}
        name="email"
        onSubmitEditing={() => form.setFocus('password')}
        testID="sign-in-email"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('account.signIn.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        testID="sign-in-password"
      />
      {requestError ? <Banner tone="red" message={requestError} /> : null}
      <VStack gap="xs">
        <Button
          label={t('account.signIn.submit')}
          isLoading={isPending}
          onPress={submitForm}
          testID="sign-in-submit"
        />
        <Button
          variant="ghost"
          label={t('account.signIn.forgotPassword')}
          onPress={() => navigation.navigate('CodeRequest', { email: form.getValues('email') })}
        />
      </VStack>
      <Divider />
      <VStack gap="sm">
        <AppText variant="caption" align="center">
          {t('account.signIn.invited')}
        </AppText>
        <Button
          variant="outline"
          icon="key-outline"
          label={t('account.signIn.haveCode')}
          onPress={() =>
            navigation.navigate('CodeRedemption', { email: form.getValues('email'), isCodeRequested: false })
          }
        />
      </VStack>
    </SignInFrame>
  );
}
