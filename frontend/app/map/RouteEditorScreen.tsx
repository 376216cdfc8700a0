import {
  canDrawRoutes,
  LIMITS,
  RejectionError,
  type LatLng,
  type Location,
  type OrderAggregate,
} from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ErrorView,
  LoadingView,
  NextStepButton,
  ScreenFrame,
  showToast,
  useLeaveGuard,
} from '../../src/components';
import { useScreenAdapters } from '../../src/device/screen-adapters-context';
import { useStoredLocation } from '../../src/hooks/use-master-data';
import { useOrderDetail } from '../../src/hooks/use-orders';
import { useCurrentUser } from '../../src/hooks/use-session';
import { useSubmitChanges } from '../../src/hooks/use-submit-changes';
import type { StackScreenProps } from '../navigation/types';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { LayeredMap } from './LayeredMap';
import { MapScreenFrame } from './MapScreenFrame';
import { listOrderPiles } from './order-piles';
import { RouteTools } from './RouteTools';
import { useRouteDraft } from './use-route-draft';
import { ROUTE_KINDS, useSiteFeatures } from './use-site-features';

function RouteEditor({
  site,
  aggregate,
}: {
  site: Location;
  aggregate: OrderAggregate | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const submitChanges = useSubmitChanges();
  const { playHapticFeedback } = useScreenAdapters();
  const { markers, focusPositions } = useSiteFeatures(site, aggregate && listOrderPiles(aggregate));
  const draft = useRouteDraft(site);
  const { allowLeaving } = useLeaveGuard(draft.hasChanges);
  const routes = ROUTE_KINDS.map((kind) => ({
    id: kind,
    kind,
    title: t(`map.route.${kind}`),
    path: draft.paths[kind],
    showsPoints: kind === draft.activeKind,
  }));

  function addPoint(position: LatLng): void {
    if (draft.paths[draft.activeKind].length >= LIMITS.maxRoutePoints) {
      return showToast(t('map.editor.tooManyPoints', { limit: LIMITS.maxRoutePoints }), 'error');
    }
    playHapticFeedback('selection');
    draft.addPoint(position);
  }

  async function saveRoutes(): Promise<void> {
    const incompleteKind = ROUTE_KINDS.find((kind) => draft.paths[kind].length === 1);
    if (incompleteKind) {
      draft.setActiveKind(incompleteKind);
      return showToast(t('map.editor.tooFewPoints'), 'error');
    }
    // The site's own organisation needs no order, and its order may be a draft that the hub does not know.
    const viaOrderId = canDrawRoutes(site, user, undefined) ? undefined : aggregate?.order.id;
    await submitChanges([{ kind: 'saveRoutes', locationId: site.id, viaOrderId, ...draft.changedPaths }]);
    showToast(t('map.editor.saved'));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <MapScreenFrame
      title={site.name}
      subtitle={t(`map.editor.hint.${draft.activeKind}`)}
      panel={<RouteTools site={site} draft={draft} onAddPoint={addPoint} />}
      footer={
        <NextStepButton
          icon="checkmark"
          label={t('map.editor.save')}
          isDisabled={!draft.hasChanges}
          onPress={saveRoutes}
        />
      }
    >
      <LayeredMap
        markers={markers}
        routes={routes}
        focusPositions={focusPositions}
        onMapPress={addPoint}
        onMarkerPress={({ position }) => addPoint(position)}
      />
    </MapScreenFrame>
  );
}

export function RouteEditorScreen({ route: { params } }: StackScreenProps<'RouteEditor'>): ReactElement {
  const { t } = useTranslation();
  const { data: site, isPending, error, refetch } = useStoredLocation(params.locationId);
  const { data: detail } = useOrderDetail(params.orderId);
  if (site) return <RouteEditor site={site} aggregate={detail?.aggregate} />;
  return (
    <ScreenFrame title={t('map.drawRoutes')}>
      {isPending ? (
        <LoadingView />
      ) : (
        <ErrorView error={error ?? new RejectionError('unknownLocation')} onRetry={refetch} />
      )}
    </ScreenFrame>
  );
}
