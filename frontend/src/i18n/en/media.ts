export const media = {
  title: 'Photos',
  takePhoto: 'Take photo',
  openGallery: 'All photos',
  openPhoto: 'Open photo',
  photoBy: 'Photo by {{name}}',
  emptyTitle: 'No photos yet',
  emptyMessage: 'Photos of piles, loads and tracks appear here.',
  limitReached: 'This order has {{limit}} photos, the most that it can hold.',
  limitAdvice:
    'The order had {{limit}} photos before this one arrived. Only you see it, on this device, until you discard it. If it shows something important, add a note.',
  unreadable: 'This photo could not be read. If trying again does not help, discard it and take another.',
  recovered: 'The app was closed while the camera was open. Your photo has been saved.',
  uploadState: { pending: 'Pending', uploaded: 'Uploaded', failed: 'Failed' },
  uploadCount: {
    pending: '{{photoCount}} pending',
    uploaded: '{{photoCount}} uploaded',
    failed: '{{photoCount}} failed',
  },
  viewer: {
    title: 'Photo {{current}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
    noPosition: 'No position',
    pendingHint: 'Saved on this device. It is uploaded as soon as you have a connection.',
    failedHint: 'The hub did not accept this photo. The order shows why, and what you can do.',
    notDownloaded: 'This photo is not on this device yet. It loads as soon as you have a connection.',
    missingTitle: 'This photo is no longer here',
    missingMessage: 'It was discarded, or you no longer have access to its order.',
  },
  permission: {
    cameraTitle: 'Camera access is off',
    locationTitle: 'Location access is off',
    precisionTitle: 'Your position is only approximate',
    openSettings: 'Open settings',
    notNow: 'Not now',
    positionUnavailable: 'Your position could not be found. Try again under open sky.',
    purpose: {
      photo:
        'Stammweg needs the camera to document piles, loads and tracks. Allow it in the device settings.',
      photoPosition:
        'Your photo is saved without a position. To record where photos are taken, allow location access in the device settings.',
      pin: 'Stammweg needs your location to place the pin where you stand. Allow it in the device settings, or use the map.',
      routePoint:
        'Stammweg needs your location to add a route point where you stand. Allow it in the device settings, or tap the map.',
      mapPosition:
        'Stammweg needs your location to show where you are on the map. Allow it in the device settings.',
      precisePosition:
        'It could send a driver to the wrong place. Allow precise location in the device settings, or try again under open sky.',
      distance:
        'Stammweg needs your position to show how far away the timber is. Everything else works without it.',
    },
  },
};
