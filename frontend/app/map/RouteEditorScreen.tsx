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
  AppText,
  ColumnGrid,
  ErrorView,
  HStack,
  IconButton,
  LoadingView,
  NextStepButton,
  ScreenFrame,
  SegmentedControl,
  showToast,
  useLeaveGuard,
  VStack,
} from '../../src/components';
import { useScreenAdapters } from '../../src/device/screen-adapters-context';
import { useStoredLocation } from '../../src/hooks/use-master-data';
import { useOrderDetail } from '../../src/hooks/use-orders';
import { useCurrentUser } from '../../src/hooks/use-session';
import { useSubmitChanges } from '../../src/hooks/use-submit-changes';
import type { StackScreenProps } from '../navigation/types';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { useLocateDevice } from '../permissions/use-locate-device';
import { LayeredMap } from './LayeredMap';
import { MapScreenContent } from './MapScreenContent';
import { listOrderPiles } from './order-piles';
import { useRouteDraft, type RouteDraft } from './use-route-draft';
import { ROUTE_KINDS, useSiteFeatures } from './use-site-features';

interface RouteToolsProps {
  draft: RouteDraft;
  onAddPoint: (position: LatLng) => void;
}

function RouteTools({ draft, onAddPoint }: RouteToolsProps): ReactElement {
  const { t } = useTranslation();
  const locateDevice = useLocateDevice('pin');
  const pointCount = draft.paths[draft.activeKind].length;

  async function addDevicePosition(): Promise<void> {
    const position = await locateDevice();
    if (position) onAddPoint(position);
  }

  return (
    <ColumnGrid minColumnWidth={300} maxColumns={2} gap="sm">
      <SegmentedControl
        label={t('map.editor.routeLabel')}
        options={[
          { value: 'approach', icon: 'enter-outline', label: t('map.editor.kind.approach') },
          { value: 'exit', icon: 'exit-outline', label: t('map.editor.kind.exit') },
        ]}
        value={draft.activeKind}
        onChange={draft.setActiveKind}
      />
      <HStack>
        <VStack isFlexible align="center">
          <AppText variant="strong" color="textSecondary" aria-live="polite" isTabular>
            {t('map.editor.pointCount', { count: pointCount })}
          </AppText>
        </VStack>
        <IconButton
          variant="outline"
          icon="arrow-undo-outline"
          label={t('map.editor.undo')}
          isDisabled={!draft.canUndo}
          onPress={draft.undoEdit}
        />
        <IconButton
          variant="outline"
          icon="material:map-marker-plus-outline"
          label={t('map.editor.addMyPosition')}
          onPress={addDevicePosition}
        />
        <IconButton
          variant="dangerOutline"
          icon="trash-outline"
          label={t('map.editor.clear')}
          isDisabled={pointCount === 0}
          onPress={draft.clearPath}
        />
      </HStack>
    </ColumnGrid>
  );
}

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
    <ScreenFrame
      title={site.name}
      subtitle={t(`map.editor.hint.${draft.activeKind}`)}
      isScrollable={false}
      width="wide"
      footer={
        <NextStepButton
          icon="checkmark"
          label={t('map.editor.save')}
          isDisabled={!draft.hasChanges}
          onPress={saveRoutes}
        />
      }
    >
      <MapScreenContent>
        <LayeredMap
          markers={markers}
          routes={routes}
          focusPositions={focusPositions}
          onMapPress={addPoint}
          onMarkerPress={({ position }) => addPoint(position)}
        />
        <RouteTools draft={draft} onAddPoint={addPoint} />
      </MapScreenContent>
    </ScreenFrame>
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
