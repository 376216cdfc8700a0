import { LIMITS, reservationRequestSchema } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner, Button, ContentCard, showToast, StepperField } from '../../../src/components';
import { useReserveDeliveryNumbers } from '../../../src/hooks/use-delivery-numbers';
import { useIsOnline } from '../../../src/hooks/use-sync';
import { createDecimalSchema, describeErrorCode, useSchemaForm } from '../../../src/lib';

const reservationFormSchema = z.object({ count: createDecimalSchema(reservationRequestSchema.shape.count) });

export function ReservationCard(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const reserveDeliveryNumbers = useReserveDeliveryNumbers();
  const { control, handleSubmit } = useSchemaForm(reservationFormSchema, { count: '10' });
  const { maxReservationCount, deliveryNumberValidityDays } = LIMITS;

  const submitForm = handleSubmit(async ({ count }) => {
    const result = await reserveDeliveryNumbers(count);
    if (result.ok) showToast(t('transport.numbers.reserved', { count }));
    else showToast(describeErrorCode(result.code), 'error');
  });

  return (
    <ContentCard>
      <StepperField
        control={control}
        name="count"
        inputMode="numeric"
        label={t('transport.numbers.count')}
        hint={t('transport.numbers.countHint', {
          maximum: maxReservationCount,
          days: deliveryNumberValidityDays,
        })}
        maximum={maxReservationCount}
      />
      {!isOnline && (
        <Banner tone="amber" icon="cloud-offline-outline" message={t('transport.numbers.connectionNeeded')} />
      )}
      <Button isLarge label={t('transport.numbers.reserve')} isDisabled={!isOnline} onPress={submitForm} />
    </ContentCard>
  );
}
