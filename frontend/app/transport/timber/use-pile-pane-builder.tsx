import { useTranslation } from 'react-i18next';
import { NextStepButton } from '../../../src/components';
import type { ReadyPile } from '../../../src/db/pile-rows';
import { joinMetaParts } from '../../../src/lib';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { MapPaneDetail } from '../../shared/map-list/MapPane';
import { PileDetail } from './PileDetail';

/** Returns a function that builds what a `MapPane` shows of a pile. */
export function usePilePaneBuilder(): (readyPile: ReadyPile) => MapPaneDetail {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (readyPile) => {
    const { orderId: sourceOrderId, pile, balance, locationName, articleName } = readyPile;
    return {
      title: locationName,
      subtitle: joinMetaParts([t('common.pile.name', { number: pile.number }), articleName]),
      content: <PileDetail readyPile={readyPile} />,
      footer: (
        <NextStepButton
          variant={balance.remaining > 0 ? 'filled' : 'outline'}
          icon="material:truck-outline"
          label={t('felling.action.requestTransport')}
          onPress={() => navigation.navigate('TransportRequest', { sourceOrderId, pileId: pile.id })}
        />
      ),
    };
  };
}
