import { redeemCodeRequestSchema, SIGN_IN_CODE_LENGTH } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, TextField, useAsyncPress, VStack } from '../../src/components';
import { useSessionCommands } from '../../src/hooks/use-session';
import { describeErrorCode, useSchemaForm } from '../../src/lib';
import type { SignedOutScreenProps } from '../navigation/types';
import { EmailField, NewPasswordField } from './CredentialFields';
import { SignInFrame } from './SignInFrame';

/** Sets a password with the code of an invitation or a password reset. */
export function CodeRedemptionScreen({
  navigation,
  route,
}: SignedOutScreenProps<'CodeRedemption'>): ReactElement {
  const { t } = useTranslation();
  const { email, isCodeRequested } = route.params;
  const { redeemCode } = useSessionCommands();
  const form = useSchemaForm(redeemCodeRequestSchema, { email, code: '', password: '' });
  const requestError = form.formState.errors.root?.message;

  const { isPending, handlePress: submitForm } = useAsyncPress(
    form.handleSubmit(async (request) => {
      const result = await redeemCode(request);
      if (result.ok) return;
      form.setError(result.code === 'invalidCode' ? 'code' : 'root', {
        message: describeErrorCode(result.code),
      });
    }),
  );

  return (
    <SignInFrame title={t('account.codeRedemption.title')} subtitle={t('account.codeRedemption.subtitle')}>
      {isCodeRequested && (
        <Banner tone="teal" icon="mail-outline" message={t('account.codeRedemption.sent', { email })} />
      )}
      <EmailField control={form.control} name="email" onSubmitEditing={() => form.setFocus('code')} />
      <TextField
        control={form.control}
        name="code"
        label={t('account.codeRedemption.code')}
        hint={t('account.codeRedemption.codeHint', { length: SIGN_IN_CODE_LENGTH })}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={submitForm} />
      {requestError ? <Banner tone="red" message={requestError} /> : null}
      <VStack gap="xs">
        <Button label={t('account.codeRedemption.submit')} isLoading={isPending} onPress={submitForm} />
        <Button
          variant="ghost"
          label={t('account.codeRedemption.resend')}
          onPress={() => navigation.replace('CodeRequest', { email: form.getValues('email') })}
        />
      </VStack>
    </SignInFrame>
  );
}
