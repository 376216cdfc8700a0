import { codeRequestSchema } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, useAsyncPress } from '../../src/components';
import { useSessionCommands } from '../../src/hooks/use-session';
import { describeErrorCode, useSchemaForm } from '../../src/lib';
import type { SignedOutScreenProps } from '../navigation/types';
import { EmailField } from './CredentialFields';
import { SignInFrame } from './SignInFrame';

export function CodeRequestScreen({ navigation, route }: SignedOutScreenProps<'CodeRequest'>): ReactElement {
  const { t } = useTranslation();
  const { requestCode } = useSessionCommands();
  const form = useSchemaForm(codeRequestSchema, { email: route.params.email });
  const requestError = form.formState.errors.root?.message;

  const { isPending, handlePress: submitForm } = useAsyncPress(
    form.handleSubmit(async ({ email }) => {
      const result = await requestCode(email);
      if (result.ok) navigation.replace('CodeRedemption', { email, isCodeRequested: true });
      else form.setError('root', { message: describeErrorCode(result.code) });
    }),
  );

  return (
    <SignInFrame title={t('account.codeRequest.title')} subtitle={t('account.codeRequest.subtitle')}>
      <EmailField control={form.control} name="email" enterKeyHint="send" onSubmitEditing={submitForm} />
      {requestError ? <Banner tone="red" message={requestError} /> : null}
      <Button label={t('account.codeRequest.submit')} isLoading={isPending} onPress={submitForm} />
    </SignInFrame>
  );
}
