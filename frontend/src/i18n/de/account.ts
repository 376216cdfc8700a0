import type { account as english } from '../en/account';

export const account: typeof english = {
  brand: {
    tagline: 'Vom Bestand bis ins Werk',
    chain: 'Einschlag, Bereitstellung und Transport in einer App',
    offline: 'Funktioniert ohne Netz und sendet später',
    privacy: 'Sie bestimmen, wer welchen Auftrag sieht',
  },
  startFailure: {
    title: 'Die Daten auf diesem Gerät ließen sich nicht öffnen',
    message:
      'Geben Sie Speicher frei und versuchen Sie es erneut. Löschen Sie die App nicht: Nicht Gesendetes ginge verloren.',
    detail: 'Für den Support: {{detail}}',
  },
  email: 'E-Mail-Adresse',
  newPassword: 'Neues Passwort',
  newPasswordHint: 'Mindestens {{length}} Zeichen.',
  signIn: {
    title: 'Anmelden',
    subtitle: 'Verwenden Sie die E-Mail-Adresse aus Ihrer Einladung.',
    password: 'Passwort',
    submit: 'Anmelden',
    forgotPassword: 'Passwort vergessen?',
    haveCode: 'Ich habe einen Code',
    invited: 'Neu hier? Ihre Einladung enthält einen Code.',
    unreachable:
      'Der Hub ist nicht erreichbar. Ohne Verbindung kann sich nur anmelden, wer dieses Gerät zuletzt benutzt hat.',
    expired:
      'Ihre Anmeldung ist abgelaufen. Melden Sie sich erneut an. Nicht Gesendetes bleibt auf diesem Gerät.',
  },
  codeRequest: {
    title: 'Passwort zurücksetzen',
    subtitle: 'Sie erhalten per E-Mail einen Code für ein neues Passwort.',
    submit: 'Code senden',
  },
  codeRedemption: {
    title: 'Passwort festlegen',
    subtitle: 'Geben Sie den Code aus Ihrer E-Mail ein und wählen Sie ein Passwort.',
    sent: 'Wenn es für {{email}} ein Konto gibt, ist ein Code unterwegs.',
    code: 'Code',
    codeHint: 'Die {{length}} Ziffern aus der E-Mail.',
    submit: 'Speichern und anmelden',
    resend: 'Neuen Code senden',
  },
  passwordChange: {
    title: 'Passwort ändern',
    currentPassword: 'Aktuelles Passwort',
    wrongPassword: 'Das ist nicht Ihr aktuelles Passwort.',
    offline: 'Zum Ändern des Passworts ist eine Verbindung nötig',
    submit: 'Passwort speichern',
    done: 'Passwort geändert',
  },
  settings: {
    account: 'Konto',
    organisation: 'Betrieb',
    notifications: 'Hinweise per E-Mail',
    notificationsHint: 'Wenn ein Auftrag auf Sie wartet',
    language: 'Sprache',
    deviceLanguage: 'Wie das Gerät',
    languageName: { en: 'English', de: 'Deutsch' },
    data: 'Daten auf diesem Gerät',
  },
  signOut: {
    button: 'Abmelden',
    title: 'Abmelden?',
    message: 'Zum erneuten Anmelden brauchen Sie Ihr Passwort.',
    unsent_one:
      '{{count}} Änderung hat den Hub noch nicht erreicht. Sie bleibt auf diesem Gerät und wird erst gesendet, wenn Sie sich hier wieder anmelden.',
    unsent_other:
      '{{count}} Änderungen haben den Hub noch nicht erreicht. Sie bleiben auf diesem Gerät und werden erst gesendet, wenn Sie sich hier wieder anmelden.',
  },
  cache: {
    clear: 'Cache leeren',
    hint: 'Lädt alles neu vom Hub',
    blocked: 'Erst möglich, wenn alles gesendet ist',
    title: 'Cache leeren?',
    message:
      'Aufträge, Fotos und Stammdaten werden von diesem Gerät entfernt und neu vom Hub geladen. Ihre Entwürfe bleiben erhalten, und alle Aufträge gelten als gelesen.',
    offlineMessage:
      'Sie sind offline. Bis zur nächsten Verbindung hat dieses Gerät dann keine Aufträge, Fotos und Stammdaten. Ihre Entwürfe bleiben erhalten.',
    done: 'Cache geleert',
  },
  sync: {
    now: 'Jetzt abgleichen',
    state: {
      synced: 'Alles aktuell',
      syncing: 'Abgleich läuft…',
      pending: 'Abgleich steht aus',
      offline: 'Offline',
      interrupted: 'Abgleich gestört',
      failed: 'Bitte prüfen',
    },
    pending: 'Zu senden: {{records}}',
    orderCount_one: '{{count}} Auftrag',
    orderCount_other: '{{count}} Aufträge',
    photoCount_one: '{{count}} Foto',
    photoCount_other: '{{count}} Fotos',
    locationCount_one: '{{count}} Ort',
    locationCount_other: '{{count}} Orte',
    nothingPending: 'Nichts zu senden',
    failed_one: '{{count}} Änderung wurde abgewiesen',
    failed_other: '{{count}} Änderungen wurden abgewiesen',
    lastSync: 'Stand {{time}}',
    neverSynced: 'Noch kein Abgleich',
    pullProgress: 'Aufträge werden geladen: {{received}} von {{total}}',
    failure: {
      unreachable: 'Hub nicht erreichbar',
      timeout: 'Der Hub hat nicht rechtzeitig geantwortet',
      hubError: 'Der Hub hatte eine Störung',
      deviceError: 'Dieses Gerät konnte die Daten nicht speichern',
    },
  },
  syncLog: {
    title: 'Abgleichprotokoll',
    hint: 'Was wann gesendet und empfangen wurde',
    succeeded: 'Abgleich beendet',
    noChanges: 'Nichts Neues',
    sent_one: '{{count}} Änderung gesendet',
    sent_other: '{{count}} Änderungen gesendet',
    photo_one: '{{count}} Foto hochgeladen',
    photo_other: '{{count}} Fotos hochgeladen',
    received_one: '{{count}} Auftrag empfangen',
    received_other: '{{count}} Aufträge empfangen',
    rejected: '{{count}} abgewiesen',
    conflict_one: '{{count}} Konflikt',
    conflict_other: '{{count}} Konflikte',
    emptyTitle: 'Noch keine Einträge',
    emptyMessage: 'Hier steht jeder Abgleich mit dem Hub.',
  },
  failedItems: {
    title: 'Abgewiesene Änderungen',
    hint: 'Was der Hub nicht angenommen hat',
    explanation:
      'Der Hub hat diese Änderungen nicht angenommen. Spätere Änderungen am selben Auftrag warten, bis Sie diese korrigieren, erneut senden oder verwerfen. Ein abgewiesenes Foto hält nichts auf.',
    emptyTitle: 'Nichts abgewiesen',
    emptyMessage: 'Weist der Hub eine Änderung ab, bleibt sie mit dem Grund hier stehen.',
    retried: 'Wird erneut gesendet',
    discardTitle: 'Änderung verwerfen?',
    discardMessage: 'Sie wird von diesem Gerät gelöscht und nie gesendet.',
    discardCreationMessage:
      'Sie wird von diesem Gerät gelöscht und nie gesendet, ebenso alles, was Sie danach dazu erfasst haben.',
    discarded: 'Änderung verworfen',
    sourceAdvice: {
      unavailable:
        'Diese Anfrage lässt sich nicht korrigieren. Verwerfen Sie sie und fragen Sie den Transport unter „Holz“ neu an.',
      unreleased: 'Bitten Sie den Förster, das Holz freizugeben, und versuchen Sie es dann erneut.',
    },
    pile: {
      removed: 'Ihre Korrektur entfernt Polter {{number}}.',
      changed: 'Ihre Korrektur ändert Sortiment oder Einheit von Polter {{number}}.',
    },
    detail: {
      window: 'Zeitraum',
      description: 'Beschreibung',
      parts: 'Teilmengen',
    },
  },
  change: {
    createOrder: 'Neuer Auftrag',
    amendOrder: 'Auftragsänderung',
    sendFellingOrder: 'Senden des Auftrags',
    scheduleWork: 'Terminplanung',
    dispatchTransport: 'Transportanfrage',
    withdrawTransport: 'Rücknahme',
    acceptAssignment: 'Annahme',
    declineOrder: 'Ablehnung',
    cancelOrder: 'Stornierung',
    closeOrder: 'Abschluss',
    reviewLateWork: 'Prüfung der Nachträge',
    sendStatusUpdate: 'Statusmeldung',
    splitOrder: 'Aufteilung',
    shareOrder: 'Sichtbarkeit',
    addNote: 'Notiz',
    addPhoto: 'Foto',
    saveFeedback: 'Tagesmeldung',
    saveHarvestReport: 'Bereitstellungsmeldung',
    releaseTimber: 'Freigabe zur Abfuhr',
    writeOffPile: 'Ausbuchung',
    recordLoad: 'Fuhre',
    correctLoad: 'Korrektur der Fuhre',
    advanceLoad: 'Status der Fuhre',
    importHarvestReport: 'Importierte Bereitstellungsmeldung',
    sendDocument: 'Dokument für einen Partner',
    createLocation: 'Neuer Ort',
    saveRoutes: 'Anfahrts- und Abfuhrweg',
  },
  alert: {
    conflict: {
      title_one: 'Jemand hat diesen Auftrag vor Ihnen geändert',
      title_other: 'Jemand hat {{count}} Aufträge vor Ihnen geändert',
      message:
        'Es gilt die andere Änderung. Öffnen Sie den Auftrag und wiederholen Sie Ihren Schritt, falls er noch nötig ist. Eingegebener Text bleibt als Notiz erhalten.',
    },
    discarded: 'Nicht übernommen: {{changes}}',
    orderLost: {
      title_one: 'Dieser Auftrag liegt nicht mehr bei Ihnen',
      title_other: '{{count}} Aufträge liegen nicht mehr bei Ihnen',
      message:
        'Der Auftraggeber hat umgeplant, bevor Ihre Eingaben den Hub erreicht haben. Ihre erfassten Fuhren, Fotos und Notizen erhält er trotzdem. Haben Sie Holz geladen, fragen Sie ihn, wohin es gehen soll.',
    },
    workInterrupted: {
      title_one: 'Dieser Auftrag wurde während Ihrer Arbeit geändert',
      title_other: '{{count}} Aufträge wurden während Ihrer Arbeit geändert',
      message:
        'Ihre Eingaben sind erfasst. Öffnen Sie den Auftrag und rufen Sie den Auftraggeber an, bevor Sie weitermachen.',
    },
    pileOverbooked: {
      title_one: 'Dieser Polter ist doppelt angefragt',
      title_other: 'Diese Polter sind doppelt angefragt',
      message:
        'Jemand war schneller, und nun ist mehr angefragt als gemeldet. Öffnen Sie Ihren Auftrag, um ihn zu verringern oder zu stornieren.',
    },
    pileReduced: {
      title_one: 'Der Polter reicht für diesen Transport nicht mehr',
      title_other: 'Das Holz reicht für diese Transporte nicht mehr',
      message:
        'Der Förster hat seine Meldung korrigiert, und nun ist mehr angefragt als gemeldet. Öffnen Sie einen Transport, um ihn zu verringern oder zu stornieren.',
    },
    timberHeldBack: {
      title_one: 'Das Holz für diesen Transport wird zurückgehalten',
      title_other: 'Das Holz für diese Transporte wird zurückgehalten',
      message:
        'Laut Förster ist es nicht abfuhrbereit. Fragen Sie bei ihm nach, und verschieben Sie die Abfuhr oder ziehen Sie die Anfrage zurück.',
    },
  },
};
