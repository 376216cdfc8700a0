import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useScreenAdapters } from '../../src/device/screen-adapters-context';
import { useMapLayer } from './map-layer-store';
import type { MapFeatures } from './use-site-features';

/** A map that ignores gestures, so that the screen around it scrolls. */
export function MapSnippet({ features }: { features: MapFeatures }): ReactElement {
  const { t } = useTranslation();
  const { MapCanvas } = useScreenAdapters();
  const { layer } = useMapLayer();
  return (
    <View style={styles.snippet}>
      <MapCanvas {...features} accessibilityLabel={t('common.tab.map')} layer={layer} isInteractive={false} />
    </View>
  );
}

const styles = StyleSheet.create({ snippet: { height: 200 } });
