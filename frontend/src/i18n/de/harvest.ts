import type { harvest as english } from '../en/harvest';

export const harvest: typeof english = {
  // The soft hyphen is for large text, because iOS does not hyphenate by itself.
  title: 'Bereitstellungs\u00ADmeldung',
  completedOn: 'Abgeschlossen am',
  completedDay: 'abgeschlossen am {{date}}',
  form: {
    correctionTitle: 'Meldung korrigieren',
    step: { piles: 'Polter', completion: 'Abfuhr und Fotos', review: 'Prüfen' },
    noteHint: 'Zufahrt, Wendeplatz oder Zustand des Holzes.',
    documentTitle: 'Das erhält der Auftraggeber',
    send: 'Meldung senden',
    sendCorrection: 'Korrektur senden',
    sent: 'Bereitstellungsmeldung gesendet',
    queued: 'Meldung gespeichert. Sie wird gesendet, sobald eine Verbindung besteht.',
    unchanged: 'Die Meldung ist unverändert.',
    rejected: 'Diese Meldung wurde nicht angenommen',
    restore: 'Zurück zur gültigen Meldung',
    draft: {
      restored: 'Ihre früheren Eingaben wurden wiederhergestellt. Sie sind noch nicht gesendet.',
      outdated:
        'Die Meldung hat sich inzwischen geändert. Ihre nicht gesendeten Eingaben wurden daher nicht wiederhergestellt.',
    },
  },
  piles: {
    feedbackHint: 'Die Mengen stammen aus den Tagesmeldungen. Ändern Sie sie, wenn Ihr Aufmaß abweicht.',
    measureHint: 'Erfassen Sie Polter für Polter, was an der Waldstraße liegt.',
    correctionHint: 'Sobald für einen Polter ein Transport angefragt ist, behält er Sortiment und Einheit.',
    number: 'Polternummer',
    noQuantity: 'Menge fehlt',
    add: 'Polter hinzufügen',
    remove: 'Polter entfernen',
    collapse: 'Polter zuklappen',
    removeTitle: 'Polter {{number}} entfernen?',
    locked: 'Ein Transport ist angefragt, daher bleiben Sortiment und Einheit unverändert.',
  },
  position: {
    label: 'Lage',
    atSite: 'Am Hiebsort',
    fromSite: '{{course}} vom Hiebsort',
    useDevice: 'Ich stehe am Polter',
    farWarning: 'Das ist weit vom Hiebsort entfernt. Prüfen Sie, ob der Polter wirklich dort liegt.',
  },
  comparison: {
    title: 'Soll und Ist',
    figures: '{{actual}} von geplanten {{planned}}',
    asPlanned: 'Wie geplant',
    more: '{{amount}} mehr',
    less: '{{amount}} weniger',
    unplanned: 'Nicht geplant',
    unreported: 'Nicht gemeldet',
  },
  pickup: {
    ready: 'Abfuhrbereit',
    readyHint: 'Der Transport kann sofort angefragt werden.',
    later: 'Noch nicht freigegeben',
    laterHint:
      'Bis Sie das Holz freigeben, kann kein Transport angefragt werden, und Fahrer sehen, dass sie nicht laden sollen.',
  },
  origin: {
    title: 'Herkunftsnachweis',
    certificate: 'Zertifikat des Auftraggebers',
    noCertificate: 'Keines hinterlegt. Der Betreiber Ihres Hubs kann es ergänzen.',
  },
};
