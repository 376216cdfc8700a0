import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ORDER_TYPE_APPEARANCE } from '../../../constants';
import {
  Button,
  confirmWithReason,
  ContentCard,
  HStack,
  ListRow,
  RowGroup,
  Section,
  showToast,
  StatusChip,
  SyncStateMark,
} from '../../../src/components';
import type { ReadyPile } from '../../../src/db/pile-rows';
import { useOrderDetail } from '../../../src/hooks/use-orders';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { joinMetaParts, useFormatters } from '../../../src/lib';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { PileProgress, PileRemainder } from './PileCard';

function WriteOffButton({ readyPile: { orderId, pile, balance } }: { readyPile: ReadyPile }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const submitChanges = useSubmitChanges();

  async function writeOffRemainder(): Promise<void> {
    const quantity = balance.remaining;
    const note = await confirmWithReason({
      title: t('transport.pile.writeOffTitle', { amount: formatAmount({ quantity, unit: pile.unit }) }),
      message: t('transport.pile.writeOffMessage'),
      confirmLabel: t('transport.pile.writeOff'),
      isReasonOptional: true,
      isDestructive: true,
    });
    if (note === null) return;
    await submitChanges([{ kind: 'writeOffPile', orderId, pileId: pile.id, quantity, note }]);
    showToast(t('common.event.writeOff'));
  }

  return <Button variant="outline" label={t('transport.pile.writeOff')} onPress={writeOffRemainder} />;
}

/** A pile's balance, with the transports and the felling order behind its figures. */
export function PileDetail({ readyPile }: { readyPile: ReadyPile }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatShortDay, formatWindow } = useFormatters();
  const navigation = useAppNavigation();
  const { orderId, orderNumber, pile, balance, readySince } = readyPile;
  const { data: source } = useOrderDetail(orderId, { keepPrevious: true });
  const transports =
    source?.linkedTransports.filter((order) => order.sourcePileId === pile.id && !order.isContainer) ?? [];

  function openOrder(openedOrderId: string): void {
    navigation.navigate('OrderDetail', { orderId: openedOrderId });
  }

  return (
    <>
      <ContentCard>
        <HStack justify="space-between">
          <PileRemainder readyPile={readyPile} />
          {balance.remaining > 0 && source?.availableActions.includes('writeOff') && (
            <WriteOffButton readyPile={readyPile} />
          )}
        </HStack>
        <PileProgress readyPile={readyPile} />
      </ContentCard>
      {transports.length > 0 && (
        <Section title={t('transport.pile.transports')}>
          <RowGroup>
            {transports.map((order) => (
              <ListRow
                key={order.id}
                title={joinMetaParts([formatAmount(order), order.number])}
                meta={joinMetaParts([order.haulierName, formatWindow(order.plannedStart, order.plannedEnd)])}
                trailing={<StatusChip status={order.status} />}
                onPress={() => openOrder(order.id)}
              >
                {order.syncState !== 'synced' && <SyncStateMark syncState={order.syncState} />}
              </ListRow>
            ))}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        <ListRow
          {...ORDER_TYPE_APPEARANCE.felling}
          title={joinMetaParts([t('common.orderType.felling'), orderNumber])}
          meta={t('transport.pile.readySince', { date: formatShortDay(readySince) })}
          onPress={() => openOrder(orderId)}
        />
      </RowGroup>
    </>
  );
}
