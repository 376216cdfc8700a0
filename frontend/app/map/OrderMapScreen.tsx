import { canDrawRoutes } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar, ChoiceChip } from '../../src/components';
import { useCurrentUser } from '../../src/hooks/use-session';
import type { OrderDetail } from '../../src/services/order-detail';
import type { StackScreenProps } from '../navigation/types';
import { OrderLoader } from '../shared/order/OrderLoader';
import { DrawRoutesButton } from './DrawRoutesButton';
import { LayeredMap } from './LayeredMap';
import { MapScreenFrame } from './MapScreenFrame';
import { listOrderPiles } from './order-piles';
import { useSiteFeatures } from './use-site-features';
import { WaypointCard } from './WaypointCard';

function OrderMap({ detail: { aggregate, location } }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { order } = aggregate;
  const piles = listOrderPiles(aggregate);
  const { markers, ...features } = useSiteFeatures(location, piles);
  const [selectedId, setSelectedId] = useState(piles[0]?.id);
  const selectedMarker = markers.find(({ id }) => id === selectedId) ?? markers[0];
  // Piles at the same position hide each other's markers.
  const pileChips = piles.length > 1 && (
    <ChipBar label={t('harvest.form.step.piles')}>
      {markers
        .filter(({ kind }) => kind === 'pile')
        .map(({ id, title }) => (
          <ChoiceChip
            key={id}
            label={title}
            isSelected={id === selectedId}
            onPress={() => setSelectedId(id)}
          />
        ))}
    </ChipBar>
  );
  const isDrawable = location !== null && canDrawRoutes(location, user, order);
  return (
    <MapScreenFrame
      title={location?.name ?? t('common.tab.map')}
      subtitle={t('map.snippet.title')}
      toolbar={pileChips}
      panel={selectedMarker && <WaypointCard title={selectedMarker.title} target={selectedMarker.position} />}
      footer={isDrawable && <DrawRoutesButton site={location} orderId={order.id} isLarge />}
    >
      <LayeredMap
        {...features}
        markers={markers.map((marker) => ({ ...marker, isSelected: marker === selectedMarker }))}
        onMarkerPress={({ id, kind }) => kind !== 'device' && setSelectedId(id)}
      />
    </MapScreenFrame>
  );
}

export function OrderMapScreen({ route }: StackScreenProps<'OrderMap'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OrderLoader orderId={route.params.orderId} title={t('common.tab.map')}>
      {(detail) => <OrderMap detail={detail} />}
    </OrderLoader>
  );
}
