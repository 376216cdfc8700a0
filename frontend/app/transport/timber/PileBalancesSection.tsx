import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../src/components';
import { useReadyTimber } from '../../../src/hooks/use-orders';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { PileCard } from './PileCard';

/** The released piles of the felling order `orderId`. */
export function PileBalancesSection({ orderId }: { orderId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: readyPiles = [] } = useReadyTimber({ orderId, includeExhausted: true });
  return (
    <Section title={t('transport.timber.title')}>
      {readyPiles.map((readyPile) => {
        const pileParams = { sourceOrderId: readyPile.orderId, pileId: readyPile.pile.id };
        return (
          <PileCard
            key={readyPile.pile.id}
            readyPile={readyPile}
            onPress={() => navigation.popTo('Tabs', { screen: 'Timber', params: pileParams })}
            onRequest={() => navigation.navigate('TransportRequest', pileParams)}
          />
        );
      })}
    </Section>
  );
}
