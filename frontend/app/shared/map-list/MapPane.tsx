import type { LatLng } from '@stammweg/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CORNER, createThemedStyles, SPACE } from '../../../constants';
import { IconButton, ScreenFrame } from '../../../src/components';
import type { MapMarker, MapRoute } from '../../../src/device/screen-adapters';
import { useScreenAdapters } from '../../../src/device/screen-adapters-context';
import { useIsPhoneLandscape, useLayoutSize } from '../../../src/lib';
import { listPositionsAround } from './site-markers';

const NO_ROUTES: MapRoute[] = [];

export interface MapPaneDetail {
  title: string;
  subtitle: string;
  content: ReactNode;
  footer: ReactNode;
}

interface MapPaneProps {
  markers: MapMarker[];
  devicePosition?: LatLng | null;
  /** Null shows the map alone. */
  detail: MapPaneDetail | null;
  onMarkerPress: (markerId: string) => void;
  /** Omitted where the pane always shows a detail. */
  onCloseDetail?: () => void;
}

export function MapPane({
  markers,
  devicePosition,
  detail,
  onMarkerPress,
  onCloseDetail,
}: MapPaneProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { MapCanvas } = useScreenAdapters();
  const isTablet = useLayoutSize() !== 'phone';
  // A phone in landscape has enough height for the map or the detail, but not for both.
  const showsMap = !useIsPhoneLandscape() || detail === null;
  const selectedMarker = markers.find(({ isSelected }) => isSelected);
  const deviceMarkers: MapMarker[] = devicePosition
    ? [{ id: 'device', kind: 'device', title: t('transport.position.own'), position: devicePosition }]
    : [];
  return (
    <ScreenFrame
      isScrollable={false}
      title={detail?.title ?? t('common.tab.map')}
      subtitle={detail?.subtitle ?? t('transport.map.hint')}
      actions={
        isTablet &&
        detail &&
        onCloseDetail && <IconButton icon="close" label={t('common.button.close')} onPress={onCloseDetail} />
      }
      footer={detail?.footer}
    >
      {showsMap && (
        <View style={styles.map}>
          <MapCanvas
            isInteractive
            accessibilityLabel={t('common.tab.map')}
            layer="terrain"
            markers={[...deviceMarkers, ...markers]}
            routes={NO_ROUTES}
            focusPositions={
              selectedMarker
                ? listPositionsAround(selectedMarker.position, markers)
                : markers.map(({ position }) => position)
            }
            onMarkerPress={onMarkerPress}
          />
        </View>
      )}
      {detail && (
        <ScrollView style={styles.detail} contentContainerStyle={styles.detailContent}>
          {detail.content}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((palette) => ({
  map: {
    flexGrow: 1,
    minHeight: '36%',
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.lg,
    borderRadius: CORNER.lg,
    borderWidth: 1,
    borderColor: palette.line,
    overflow: 'hidden',
  },
  detail: { flexGrow: 0, flexShrink: 1 },
  detailContent: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg, gap: SPACE.lg },
}));
