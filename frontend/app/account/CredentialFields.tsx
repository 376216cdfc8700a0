import { LIMITS } from '@stammweg/domain';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField, TextField, type TextFieldProps } from '../../src/components';

type CredentialFieldProps<Values extends FieldValues, Output> = Omit<TextFieldProps<Values, Output>, 'label'>;

export function EmailField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.email')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t('account.newPassword')}
      hint={t('account.newPasswordHint', { length: LIMITS.minPasswordLength })}
      autoComplete="new-password"
      enterKeyHint="done"
      {...props}
    />
  );
}
