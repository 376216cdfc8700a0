import type { media as english } from '../en/media';

export const media: typeof english = {
  title: 'Fotos',
  takePhoto: 'Foto aufnehmen',
  openGallery: 'Alle Fotos',
  openPhoto: 'Foto öffnen',
  photoBy: 'Foto von {{name}}',
  emptyTitle: 'Noch keine Fotos',
  emptyMessage: 'Hier erscheinen Fotos von Poltern, Fuhren und Wegen.',
  limitReached: 'Dieser Auftrag hat {{limit}} Fotos. Mehr sind nicht möglich.',
  limitAdvice:
    'Der Auftrag hatte schon {{limit}} Fotos, als dieses ankam. Nur Sie sehen es auf diesem Gerät, bis Sie es verwerfen. Zeigt es Wichtiges, schreiben Sie eine Notiz.',
  unreadable:
    'Dieses Foto war nicht lesbar. Hilft ein neuer Versuch nicht, verwerfen Sie es und nehmen Sie ein neues auf.',
  recovered: 'Die App wurde beendet, während die Kamera geöffnet war. Ihr Foto ist gespeichert.',
  uploadState: { pending: 'Ausstehend', uploaded: 'Hochgeladen', failed: 'Fehlgeschlagen' },
  uploadCount: {
    pending: '{{photoCount}} ausstehend',
    uploaded: '{{photoCount}} hochgeladen',
    failed: '{{photoCount}} fehlgeschlagen',
  },
  viewer: {
    title: 'Foto {{current}} von {{total}}',
    previous: 'Vorheriges Foto',
    next: 'Nächstes Foto',
    noPosition: 'Ohne Standort',
    pendingHint: 'Auf diesem Gerät gespeichert. Es wird hochgeladen, sobald eine Verbindung besteht.',
    failedHint:
      'Der Hub hat dieses Foto nicht angenommen. Im Auftrag sehen Sie den Grund und was Sie tun können.',
    notDownloaded:
      'Dieses Foto ist noch nicht auf dem Gerät. Es wird geladen, sobald eine Verbindung besteht.',
    missingTitle: 'Dieses Foto ist nicht mehr verfügbar',
    missingMessage: 'Es wurde verworfen, oder Sie haben keinen Zugriff mehr auf den Auftrag.',
  },
  permission: {
    cameraTitle: 'Kamerazugriff ist aus',
    locationTitle: 'Standortzugriff ist aus',
    precisionTitle: 'Ihr Standort ist zu ungenau',
    openSettings: 'Einstellungen öffnen',
    notNow: 'Nicht jetzt',
    positionUnavailable: 'Ihr Standort wurde nicht gefunden. Versuchen Sie es unter freiem Himmel erneut.',
    purpose: {
      photo:
        'Stammweg braucht die Kamera, um Polter, Fuhren und Wege zu dokumentieren. Erlauben Sie den Zugriff in den Geräteeinstellungen.',
      photoPosition:
        'Ihr Foto ist ohne Standort gespeichert. Um den Aufnahmeort festzuhalten, erlauben Sie den Standortzugriff in den Geräteeinstellungen.',
      pin: 'Stammweg braucht Ihren Standort, um den Punkt dort zu setzen, wo Sie stehen. Erlauben Sie den Zugriff in den Geräteeinstellungen oder nutzen Sie die Karte.',
      routePoint:
        'Stammweg braucht Ihren Standort, um dort einen Wegpunkt zu setzen. Erlauben Sie den Zugriff in den Geräteeinstellungen oder tippen Sie auf die Karte.',
      mapPosition:
        'Stammweg braucht Ihren Standort, um ihn auf der Karte zu zeigen. Erlauben Sie den Zugriff in den Geräteeinstellungen.',
      precisePosition:
        'Er könnte einen Fahrer an die falsche Stelle führen. Erlauben Sie in den Geräteeinstellungen den genauen Standort, oder versuchen Sie es unter freiem Himmel erneut.',
      distance:
        'Stammweg braucht Ihren Standort, um die Entfernung zum Holz zu zeigen. Alles andere funktioniert auch ohne.',
    },
  },
};
