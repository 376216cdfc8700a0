import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { CORNER, createThemedStyles, SPACE } from '../../constants';
import { Icon, IconSquare, TouchTarget } from '../../src/components';
import { usePhotoUri } from '../../src/hooks/use-photos';
import { joinMetaParts, useFormatters } from '../../src/lib';
import type { OrderPhoto } from '../../src/services/photo-service';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { UPLOAD_STATE_APPEARANCE } from './upload-state';

/** A square thumbnail with its upload state, which opens the full view. */
export function PhotoTile({ photo }: { photo: OrderPhoto }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { formatInstant } = useFormatters();
  const { data: uri, isError } = usePhotoUri(photo);
  const { id: photoId, orderId, userName, takenAt, uploadState } = photo;
  return (
    <TouchTarget
      testID="photo-tile"
      aria-label={joinMetaParts([
        t('media.photoBy', { name: userName }),
        formatInstant(takenAt),
        t(`media.uploadState.${uploadState}`),
      ])}
      onPress={() => navigation.navigate('PhotoViewer', { orderId, photoId })}
      style={styles.tile}
    >
      {uri ? (
        // `resize` makes Android decode the JPEG at the tile's size.
        <Image aria-hidden source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name={isError ? 'cloud-offline-outline' : 'image-outline'} size={28} />
      )}
      <View style={styles.uploadState}>
        <IconSquare {...UPLOAD_STATE_APPEARANCE[uploadState]} size={28} />
      </View>
    </TouchTarget>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.md,
    backgroundColor: palette.line,
    overflow: 'hidden',
  },
  uploadState: { position: 'absolute', right: SPACE.xs, bottom: SPACE.xs },
}));
