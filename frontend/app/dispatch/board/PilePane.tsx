import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReadyTimber } from '../../../src/hooks/use-orders';
import { MapPane } from '../../shared/map-list/MapPane';
import { usePilePaneBuilder } from '../../transport/timber/use-pile-pane-builder';
import { toPileItem, type PileItem } from './board-items';

interface PilePaneProps {
  item: PileItem;
  onOpenPile: (item: PileItem) => void;
  onClose?: () => void;
}

/** A pile's balance, below a map of the piles of the same harvest report. */
export function PilePane({ item, onOpenPile, onClose }: PilePaneProps): ReactElement {
  const { t } = useTranslation();
  const buildPilePane = usePilePaneBuilder();
  const sourceOrderId = item.readyPile.orderId;
  const { data, isPlaceholderData } = useReadyTimber({ orderId: sourceOrderId, includeExhausted: true });
  const reportPiles = data && !isPlaceholderData ? data : [item.readyPile];
  const readyPile = reportPiles.find(({ pile }) => pile.id === item.id) ?? item.readyPile;

  function openPile(pileId: string): void {
    const pressedPile = reportPiles.find(({ pile }) => pile.id === pileId);
    if (pressedPile) onOpenPile(toPileItem(pressedPile));
  }

  return (
    <MapPane
      markers={reportPiles.map(({ pile: { id, number, lat, lng } }) => ({
        id,
        kind: 'pile',
        title: t('common.pile.name', { number }),
        position: { lat, lng },
        isSelected: id === item.id,
      }))}
      onMarkerPress={openPile}
      onCloseDetail={onClose}
      detail={buildPilePane(readyPile)}
    />
  );
}
