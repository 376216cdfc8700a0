import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { AdaptiveSheet, Button, TextField } from '../../../src/components';
import { useFormatters, useSchemaForm } from '../../../src/lib';

interface TextEntrySheetProps {
  title: string;
  subtitle?: string;
  label: string;
  submitLabel: string;
  textSchema: z.ZodString;
  initialText?: string;
  /** The sheet closes when this resolves, and keeps the text if it rejects. */
  onSubmit: (text: string) => Promise<void>;
  onClose: () => void;
}

/** A sheet with one multi-line field. It is open while it is mounted. */
export function TextEntrySheet({
  title,
  subtitle,
  label,
  submitLabel,
  textSchema,
  initialText = '',
  onSubmit,
  onClose,
}: TextEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { control, formState, handleSubmit } = useSchemaForm(z.object({ text: textSchema }), {
    text: initialText,
  });
  const characterCount = useWatch({ control, name: 'text' }).length;
  const submitForm = handleSubmit(async ({ text }) => {
    await onSubmit(text);
    onClose();
  });
  return (
    <AdaptiveSheet
      isOpen
      title={title}
      subtitle={subtitle}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<Button label={submitLabel} onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="text"
        label={label}
        hint={t('orders.detail.characterCount', {
          used: formatNumber(characterCount),
          limit: formatNumber(textSchema.maxLength ?? Infinity),
        })}
        multiline
      />
    </AdaptiveSheet>
  );
}
