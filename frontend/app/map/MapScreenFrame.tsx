import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants';
import { ScreenFrame, VStack } from '../../src/components';
import { useIsPhoneLandscape } from '../../src/lib';
import { MapScreenContent } from './MapScreenContent';

interface MapScreenFrameProps {
  title: string;
  subtitle: string;
  toolbar?: ReactNode;
  /** Shown below the map. */
  panel: ReactNode;
  footer: ReactNode;
  /** The map. It keeps its position in the tree, so a rotation does not remount it. */
  children: ReactNode;
}

/** On a phone in landscape, `toolbar`, `panel` and `footer` move beside the map, which then has the full height. */
export function MapScreenFrame({
  toolbar,
  panel,
  footer,
  children,
  ...titleProps
}: MapScreenFrameProps): ReactElement {
  const hasSideColumn = useIsPhoneLandscape();
  return (
    <ScreenFrame
      {...titleProps}
      toolbar={!hasSideColumn && toolbar}
      footer={!hasSideColumn && footer}
      isScrollable={false}
      width="wide"
    >
      <MapScreenContent>
        <View style={styles.columns}>
          {children}
          {hasSideColumn && (
            <VStack gap="sm" style={styles.sideColumn}>
              <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.sideContent}>
                {toolbar}
                {panel}
              </ScrollView>
              {footer}
            </VStack>
          )}
        </View>
        {!hasSideColumn && panel}
      </MapScreenContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: SPACE.md },
  sideColumn: { width: 320, maxWidth: '50%' },
  sideContent: { gap: SPACE.sm },
});
