import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SPACE, usePalette } from '../../constants';
import {
  AppText,
  Button,
  EmptyView,
  HStack,
  Icon,
  IconButton,
  QueryStateView,
  ScreenFrame,
  ToneChip,
  VStack,
} from '../../src/components';
import { useOrderPhotos, usePhotoUri } from '../../src/hooks/use-photos';
import { useFormatters } from '../../src/lib';
import type { OrderPhoto } from '../../src/services/photo-service';
import type { StackScreenProps } from '../navigation/types';
import { UPLOAD_STATE_APPEARANCE } from './upload-state';

const SWIPE_ACTIVATION_DISTANCE = 20;
/** Counted from the activation, where the gesture's translation restarts at 0. */
const MIN_SWIPE_DISTANCE = 20;

function FullPhoto({ photo }: { photo: OrderPhoto }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { data: uri, isError, refetch } = usePhotoUri(photo);
  if (uri) {
    const label = t('media.photoBy', { name: photo.userName });
    return (
      <Image
        accessible
        aria-label={label}
        source={{ uri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (!isError)
    return <ActivityIndicator aria-label={t('common.state.loading')} color={palette.onPhotoBackdrop} />;
  return (
    <VStack align="center">
      <Icon name="cloud-offline-outline" size={40} color="onPhotoBackdrop" />
      <AppText color="onPhotoBackdrop" align="center">
        {t('media.viewer.notDownloaded')}
      </AppText>
      <Button variant="outline" label={t('common.button.retry')} onPress={() => refetch()} />
    </VStack>
  );
}

function PhotoFacts({
  photo: { userName, takenAt, lat, lng, uploadState },
}: {
  photo: OrderPhoto;
}): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates, formatInstant } = useFormatters();
  return (
    <VStack gap="xs" testID="photo-facts">
      <HStack justify="space-between" isWrapping>
        <AppText variant="subheading">{formatInstant(takenAt)}</AppText>
        <ToneChip {...UPLOAD_STATE_APPEARANCE[uploadState]} label={t(`media.uploadState.${uploadState}`)} />
      </HStack>
      <HStack>
        <Icon name="person-outline" size={18} />
        <AppText style={styles.fact}>{userName}</AppText>
      </HStack>
      <HStack>
        <Icon name="location-outline" size={18} />
        <AppText isTabular selectable style={styles.fact}>
          {lat !== null && lng !== null ? formatCoordinates({ lat, lng }) : t('media.viewer.noPosition')}
        </AppText>
      </HStack>
      {uploadState !== 'uploaded' && (
        <AppText variant="caption">{t(`media.viewer.${uploadState}Hint`)}</AppText>
      )}
    </VStack>
  );
}

export function PhotoViewerScreen({ route, navigation }: StackScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const { photoBackdrop } = usePalette();
  const photoQuery = useOrderPhotos(route.params.orderId);
  const photos = photoQuery.data ?? [];
  const index = photos.findIndex(({ id }) => id === route.params.photoId);
  const photo = photos[index];
  if (!photo) {
    return (
      <ScreenFrame title={t('media.title')}>
        <QueryStateView
          query={photoQuery}
          emptyView={
            <EmptyView
              icon="eye-off-outline"
              tone="grey"
              title={t('media.viewer.missingTitle')}
              message={t('media.viewer.missingMessage')}
            />
          }
        />
      </ScreenFrame>
    );
  }

  function showAdjacentPhoto(offset: -1 | 1): void {
    const adjacentPhoto = photos[index + offset];
    if (adjacentPhoto) navigation.setParams({ photoId: adjacentPhoto.id });
  }

  const swipeGesture = Gesture.Pan()
    .withTestId('photo-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      showAdjacentPhoto(translationX < 0 ? 1 : -1);
    });

  return (
    <ScreenFrame
      title={t('media.viewer.title', { current: index + 1, total: photos.length })}
      isScrollable={false}
      actions={
        <>
          <IconButton
            variant="outline"
            icon="chevron-back"
            label={t('media.viewer.previous')}
            isDisabled={index === 0}
            onPress={() => showAdjacentPhoto(-1)}
          />
          <IconButton
            variant="outline"
            icon="chevron-forward"
            label={t('media.viewer.next')}
            isDisabled={index === photos.length - 1}
            onPress={() => showAdjacentPhoto(1)}
          />
        </>
      }
      footer={<PhotoFacts photo={photo} />}
    >
      <GestureDetector gesture={swipeGesture}>
        <View testID="full-photo" style={[styles.backdrop, { backgroundColor: photoBackdrop }]}>
          <FullPhoto photo={photo} />
        </View>
      </GestureDetector>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.xl },
  fact: { flexShrink: 1 },
});
