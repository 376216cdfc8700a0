import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../../src/components';

export function EudrReferenceField<Values extends FieldValues, Output>(
  binding: Pick<TextFieldProps<Values, Output>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...binding}
      label={t('common.orderField.eudrReference')}
      hint={t('felling.form.eudrHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      isOptional
    />
  );
}
