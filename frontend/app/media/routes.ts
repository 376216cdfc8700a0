import type { AreaRoutes } from '../navigation/types';
import { PhotoGalleryScreen } from './PhotoGalleryScreen';
import { PhotoViewerScreen } from './PhotoViewerScreen';

export type MediaStackParams = {
  PhotoGallery: { orderId: string };
  PhotoViewer: { orderId: string; photoId: string };
};

export const mediaRoutes: AreaRoutes<keyof MediaStackParams> = {
  screens: { PhotoGallery: PhotoGalleryScreen, PhotoViewer: PhotoViewerScreen },
  tabs: {},
};
