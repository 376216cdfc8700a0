import { useTranslation } from 'react-i18next';
import { ORDER_TYPE_APPEARANCE, STATUS_APPEARANCE } from '../../../constants';
import type { PickerOption } from '../../../src/components';
import { useHauliers } from '../../../src/hooks/use-master-data';
import { useOpenJobCounts } from '../../../src/hooks/use-orders';
import { joinMetaParts } from '../../../src/lib';
import { EXCHANGE_RECIPIENT } from '../../shared/order/target-choice';

/** The exchange, followed by every haulier with their open jobs and vehicle types. */
export function useRecipientOptions(): PickerOption[] {
  const { t } = useTranslation();
  const { data: hauliers = [] } = useHauliers();
  const { data: openJobCounts = {} } = useOpenJobCounts();
  const exchangeOption = {
    value: EXCHANGE_RECIPIENT,
    label: t('exchange.title'),
    description: t('transport.target.exchangeDescription'),
    ...STATUS_APPEARANCE.posted,
  };
  const haulierOptions = hauliers.map(({ id, name, vehicleTypes }) => ({
    value: id,
    label: name,
    description: joinMetaParts([
      t('transport.target.openJobs', { count: openJobCounts[id] ?? 0 }),
      vehicleTypes.join(', '),
    ]),
    ...ORDER_TYPE_APPEARANCE.transport,
  }));
  return [exchangeOption, ...haulierOptions];
}
