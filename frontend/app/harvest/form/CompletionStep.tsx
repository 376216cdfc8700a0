import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ContentCard,
  DateField,
  Divider,
  KeyValueRow,
  Section,
  SwitchField,
  TextField,
} from '../../../src/components';
import { joinMetaParts, useToday } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import { PhotosSection } from '../../media/PhotosSection';
import { EudrReferenceField } from '../../shared/fields/EudrReferenceField';
import type { ReportForm } from './report-schema';

export function CompletionStep({
  form: { control },
  detail,
}: {
  form: ReportForm;
  detail: OrderDetail;
}): ReactElement {
  const { t } = useTranslation();
  const isReady = useWatch({ control, name: 'readyForPickup' });
  const today = useToday();
  const { organisation } = detail;
  const certificate = joinMetaParts([
    organisation?.certificateType?.toUpperCase(),
    organisation?.certificateNumber,
  ]);
  return (
    <>
      <ContentCard>
        <SwitchField
          control={control}
          name="readyForPickup"
          label={t('harvest.pickup.ready')}
          description={t(isReady ? 'harvest.pickup.readyHint' : 'harvest.pickup.laterHint')}
        />
        <Divider />
        <DateField
          control={control}
          name="completedOn"
          label={t('harvest.completedOn')}
          maximumDate={today}
        />
        <TextField
          control={control}
          name="note"
          label={t('common.term.note')}
          hint={t('harvest.form.noteHint')}
          isOptional
          multiline
        />
      </ContentCard>
      <PhotosSection detail={detail} />
      <Section title={t('harvest.origin.title')}>
        <ContentCard>
          <EudrReferenceField control={control} name="eudrReference" />
          <KeyValueRow
            isStacked
            label={t('harvest.origin.certificate')}
            value={certificate || t('harvest.origin.noCertificate')}
          />
        </ContentCard>
      </Section>
    </>
  );
}
