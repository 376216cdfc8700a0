import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NextStepButton } from '../../../src/components';
import { useReadyTimber } from '../../../src/hooks/use-orders';
import { joinMetaParts } from '../../../src/lib';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { PileDetail } from '../../transport/timber/PileDetail';
import { PaneFrame } from '../PaneFrame';
import type { PileItem } from './board-items';

export function PilePane({ item, onClose }: { item: PileItem; onClose?: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sourceOrderId = item.readyPile.orderId;
  const { data: sourcePiles } = useReadyTimber({ orderId: sourceOrderId, includeExhausted: true });
  const readyPile = sourcePiles?.find(({ pile }) => pile.id === item.id) ?? item.readyPile;

  return (
    <PaneFrame
      title={item.locationName}
      subtitle={joinMetaParts([
        t('transport.pile.name', { number: readyPile.pile.number }),
        item.articleName,
      ])}
      onClose={onClose}
      footer={
        <NextStepButton
          variant={readyPile.balance.remaining > 0 ? 'filled' : 'outline'}
          icon="material:truck-outline"
          label={t('transport.pile.requestTransport')}
          onPress={() => navigation.navigate('TransportRequest', { sourceOrderId, pileId: item.id })}
        />
      }
    >
      <PileDetail readyPile={readyPile} />
    </PaneFrame>
  );
}
