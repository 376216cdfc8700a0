import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../src/components';
import { EXCHANGE_RECIPIENT } from '../../shared/order/target-choice';
import { useRecipientOptions } from '../target/use-recipient-options';
import type { PartsFormValues } from './split-parts';

interface PartRecipientFieldProps {
  index: number;
  /** Who gets the part unless the user chooses another recipient. */
  defaultRecipient: string | null;
  canPost: boolean;
  hint?: string;
}

export function PartRecipientField({
  index,
  defaultRecipient,
  canPost,
  hint,
}: PartRecipientFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<PartsFormValues>();
  const options = useRecipientOptions();
  return (
    <SelectField
      control={control}
      name={`parts.${index}.recipient`}
      label={t('transport.split.partRecipient', { number: index + 1 })}
      hint={hint}
      placeholder={options.find(({ value }) => value === defaultRecipient)?.label}
      options={options.filter(({ value }) => canPost || value !== EXCHANGE_RECIPIENT)}
      isOptional
    />
  );
}
