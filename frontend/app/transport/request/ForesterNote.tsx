import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Button, KeyValueRow, VStack } from '../../../src/components';
import { useOrderDetail } from '../../../src/hooks/use-orders';
import type { RequestFormValues } from './request-schema';

/** The note of the source's harvest report. It is copied only on request, because the haulier reads the description. */
export function ForesterNote(): ReactElement | null {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<RequestFormValues>();
  const [source, description] = useWatch({ control, name: ['source', 'serviceDescription'] });
  const { data: sourceDetail } = useOrderDetail(source?.orderId);
  const note = sourceDetail?.aggregate.report?.note;
  if (!note || description.includes(note)) return null;

  function appendNote(): void {
    const text = [description.trim(), note].filter(Boolean).join('\n');
    setValue('serviceDescription', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <VStack gap="sm">
      <KeyValueRow isStacked label={t('transport.request.foresterNote.label')} value={note} />
      <AppText variant="caption">{t('transport.request.foresterNote.hint')}</AppText>
      <Button
        variant="outline"
        icon="add"
        label={t('transport.request.foresterNote.add')}
        onPress={appendNote}
      />
    </VStack>
  );
}
