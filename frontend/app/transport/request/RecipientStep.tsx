import type { OrderAggregate } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContentCard, KeyValueRow, SelectInput } from '../../../src/components';
import { useDeliveryNumbers } from '../../../src/hooks/use-delivery-numbers';
import { readQuantityText, useFormatters } from '../../../src/lib';
import { PartRecipientField } from '../split/PartRecipientField';
import { HeldBackWarning } from '../target/HeldBackWarning';
import { TargetPicker } from '../target/TargetPicker';
import type { RequestFormValues } from './request-schema';
import { useRequestSource } from './use-request-source';

function DeliveryNumberField({ fixedNumber }: { fixedNumber: string | null | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDay } = useFormatters();
  const { field } = useController<RequestFormValues, 'deliveryNumber'>({ name: 'deliveryNumber' });
  const { data: pool = [] } = useDeliveryNumbers();
  const [oldestNumber] = pool;
  const label = t('common.term.deliveryNumber');
  if (fixedNumber) return <KeyValueRow label={label} value={fixedNumber} />;
  if (!oldestNumber)
    return <KeyValueRow isStacked label={label} value={t('transport.numbers.assignedByHub')} />;
  return (
    <SelectInput
      label={label}
      hint={t('transport.numbers.poolHint', { count: pool.length })}
      options={pool.map(({ value, expiresAt }) => ({
        value,
        label: value,
        description: t('transport.numbers.validUntil', { date: formatShortDay(expiresAt) }),
      }))}
      value={field.value ?? oldestNumber.value}
      onChange={field.onChange}
    />
  );
}

export function RecipientStep({ base }: { base: OrderAggregate | null }): ReactElement {
  const { formatAmount } = useFormatters();
  const { field, fieldState } = useController<RequestFormValues, 'target'>({ name: 'target' });
  const parts = useWatch<RequestFormValues, 'parts'>({ name: 'parts' });
  const unit = useWatch<RequestFormValues, 'unit'>({ name: 'unit' });
  const { isHeldBack } = useRequestSource(base);
  return (
    <>
      {isHeldBack && <HeldBackWarning />}
      <TargetPicker
        value={field.value}
        onChange={field.onChange}
        canPost={!isHeldBack}
        error={fieldState.error?.message}
      />
      {parts.length > 0 && (
        <ContentCard>
          {parts.map((part, index) => (
            <PartRecipientField
              key={index}
              index={index}
              defaultRecipient={field.value.recipient}
              hint={formatAmount({ quantity: readQuantityText(part.quantity), unit })}
              canPost={!isHeldBack}
            />
          ))}
        </ContentCard>
      )}
      <ContentCard>
        <DeliveryNumberField fixedNumber={base?.order.deliveryNumber} />
      </ContentCard>
    </>
  );
}
