import type { documents as english } from '../en/documents';

export const documents: typeof english = {
  title: 'Dokumente',
  document: 'Dokument',
  deliveryNote: 'Lieferschein',
  format: 'ELDATsmart 1.0.3',
  noteNumber: 'Lieferscheinnummer',
  revision: 'Fassung {{sequence}}',
  revisions: 'Fassungen',
  waitingForHub: 'Wartet auf den Hub',
  showFullScreen: 'Groß anzeigen',
  showLatest: 'Neueste zeigen',
  outdated: 'Eine spätere Fassung hat diese ersetzt.',
  pending:
    'Der Hub erstellt die ELDAT-Datei, sobald Ihre Änderungen ankommen. Sie können sie schon jetzt weitersenden.',
  missingTitle: 'Dokument nicht verfügbar',
  missingMessage: 'Der Auftrag wurde vielleicht neu vergeben oder ist für Sie nicht mehr sichtbar.',
  changes: {
    title: 'Was sich geändert hat',
    added: 'Neu',
    removed: 'Entfernt',
    before: 'Vorher: {{value}}',
    after: 'Jetzt: {{value}}',
    masterData: 'In den Stammdaten wurde eine Anschrift, eine Position, ein Weg oder ein Sortiment geändert.',
  },
  preview: {
    complete: 'Vollständig. Dieses Dokument erfüllt den ELDAT-Standard.',
    incompleteTitle: 'Bitte noch ergänzen',
    operatorTitle: 'Vom Betreiber des Hubs zu ergänzen',
    operatorHint:
      'Sie können jetzt senden. Bitten Sie den Betreiber, die Stammdaten zu ergänzen, sonst kann ein Werk die Datei ablehnen.',
    onPile: 'Polter {{number}}: {{problem}}',
  },
  problem: {
    siteMissing: 'Wählen Sie den Ladeplatz.',
    destinationMissing: 'Wählen Sie den Lieferort.',
    windowMissing: 'Legen Sie den Abfuhrzeitraum fest.',
    completionDateMissing: 'Geben Sie das Abschlussdatum an.',
    timberMissing: 'Tragen Sie das Holz ein.',
    pileNumberMissing: 'Geben Sie jedem Polter eine Nummer.',
    pilePositionMissing: 'Geben Sie die Lage an.',
    articleMissing: 'Wählen Sie das Sortiment.',
    quantityMissing: 'Geben Sie die Menge ein.',
    articleCodesInvalid:
      'Dem Sortiment „{{subject}}“ fehlt ein Code für Holzart, Sorte, Verwendung oder Qualität.',
    addressIncomplete: 'Die Anschrift von {{subject}} ist unvollständig.',
    contactIncomplete: '{{subject}} braucht einen Kontakt mit Name, Telefonnummer und E-Mail-Adresse.',
    remarkShortened: 'Die ELDAT-Datei fasst 255 Zeichen der Bemerkung. App und PDF zeigen den ganzen Text.',
  },
  send: {
    action: 'An Partner senden',
    explanation:
      'Der Hub schickt die ELDAT-Datei und ein PDF per E-Mail. Der Empfänger erhält nur dieses Dokument, nicht den Auftrag.',
    outdated: 'Sie senden Fassung {{sequence}}. Diese wurde durch Fassung {{latestSequence}} ersetzt.',
    recipient: 'Empfänger',
    otherAddress: 'Andere E-Mail-Adresse',
    otherAddressHint: 'Zum Beispiel die eines Werks',
    language: 'Sprache von E-Mail und PDF',
    queued: 'Unterwegs an {{recipient}}',
    queuedOffline: 'Geht an {{recipient}}, sobald Sie online sind',
  },
  transmission: {
    title: 'An Partner gesendet',
    sender: 'von {{name}}',
    status: { queued: 'Wartet', sent: 'Verschickt', failed: 'Nicht zugestellt' },
    failedHint: 'Die E-Mail wurde nicht zugestellt. Prüfen Sie die Adresse und senden Sie erneut.',
  },
  import: {
    title: 'ELDAT-Import',
    emptyTitle: 'Aus der Datei eines Partners wird ein Auftrag',
    emptyMessage:
      'Eine Bereitstellungsmeldung wird zu abfuhrbereiten Poltern, ein Transportauftrag zu Entwürfen. Sie sehen alles, bevor es gespeichert wird.',
    chooseFile: 'Datei wählen',
    chooseOtherFile: 'Andere Datei wählen',
    refusedTitle: 'Diese Datei lässt sich nicht importieren',
    nothingChanged: 'Es wurde nichts geändert.',
    confirm: 'Importieren',
    asInFile: 'Wie in der Datei',
    resultTitle: 'Was der Import bewirkt',
    linkedToPile: 'Mit Ihrem Polter verknüpft',
    placesTitle: 'Orte',
    articlesTitle: 'Sortimente',
    partnersTitle: 'Partner',
    lot: 'Los {{number}}',
    readyTimber: 'Gemeldetes Holz',
    transport: 'Transport',
    part: 'Teilauftrag über {{amount}}',
    noLongerListed: 'Nicht mehr in der Datei',
    newPlace: 'Als neuen Ort anlegen',
    placeWithoutPosition: 'Die Datei nennt keine Position. Wählen Sie einen gespeicherten Ort.',
    placeMatched: 'Ihrem gespeicherten Ort zugeordnet',
    placeNew: 'Noch nicht unter Ihren Orten',
    articleMatched: 'Ihrem Sortiment zugeordnet',
    articleUnmatched: 'Wählen Sie, welches Ihrer Sortimente das ist.',
    articleUnavailable:
      'Keines Ihrer Sortimente erlaubt die Einheit von {{amount}}. Bitten Sie den Betreiber des Hubs, eines anzulegen.',
    unmatchedCount_one: '{{count}} Angabe ließ sich nicht zuordnen. Wählen Sie sie unten aus.',
    unmatchedCount_other: '{{count}} Angaben ließen sich nicht zuordnen. Wählen Sie sie unten aus.',
    partnerRole: { client: 'Absender', haulier: 'Fuhrunternehmer' },
    partnerKnown: 'Bekannt',
    partnerOwn: 'Sie',
    partnerUnknown: 'Nicht hinterlegt',
    haulierHint: 'Ein bekannter Fuhrunternehmer ist vorausgewählt, wenn Sie einen Entwurf senden.',
    outcome: {
      create: 'Neu',
      amend: 'Änderung',
      cancel: 'Stornierung',
      duplicate: 'Schon importiert',
      outdated: 'Ältere Fassung',
      locked: 'Nicht änderbar',
      ignored: 'Nichts zu stornieren',
    },
    outcomeHint: {
      duplicate: 'Diese Datei wurde schon importiert. Sie fügt nichts hinzu.',
      outdated: 'Sie haben schon eine spätere Fassung dieses Dokuments. Diese hier ändert nichts.',
      locked:
        'Ein Auftrag ist für diese Fassung zu weit fortgeschritten, oder Ort, Sortiment oder Einheit passen nicht zu seinem Polter. Klären Sie das mit dem Absender.',
      ignored: 'Der Absender hat dieses Dokument storniert, und Sie haben keinen offenen Auftrag daraus.',
    },
    notice: {
      mixedSpecies: 'Ein Polter wurde mit mehreren Holzarten vermessen. Prüfen Sie sein Sortiment.',
      cubicMetres:
        'Die Datei nennt nur Kubikmeter. Sie gelten als Festmeter, bei Hackschnitzeln als Schüttraummeter.',
      offer: 'Der Absender hat dies als Angebot gekennzeichnet, nicht als Holz, das Sie abfahren dürfen.',
      notReady:
        'Der Absender hat das Holz noch nicht freigegeben. Es wird abfuhrbereit, wenn Sie die Freigabe importieren.',
      laterClearance: 'Der Absender erlaubt die Abfuhr ab {{date}}.',
      windowEnded: 'Der Abfuhrzeitraum dieser Datei ist vorbei. Wählen Sie nach dem Import einen neuen.',
      reconfirmation:
        'Der Fuhrunternehmer hat bereits angenommen. Ändern sich Ort, Sortiment, Menge oder Zeitraum, muss er erneut bestätigen.',
      ownDocument:
        'Dieses Dokument nennt Ihren eigenen Betrieb als Absender. Prüfen Sie, ob Sie den Auftrag schon haben.',
    },
    imported: 'Datei importiert',
    importedMessage: 'Öffnen Sie einen Auftrag, um damit weiterzuarbeiten.',
    error: {
      tooLarge: 'Die Datei ist größer als 10 MB.',
      empty: 'Die Datei ist leer.',
      xmlFormat: 'Das ist XML wie im alten ELDAT-Format. Bitten Sie den Absender um eine ELDATsmart-Datei.',
      csvFormat: 'Das ist CSV wie im alten ELDAT-Format. Bitten Sie den Absender um eine ELDATsmart-Datei.',
      wrongEncoding:
        'Die Datei ist nicht als UTF-8 gespeichert. Bitten Sie den Absender, sie neu zu exportieren.',
      brokenJson:
        'Die Datei ist beschädigt: Ihr JSON ist fehlerhaft oder abgeschnitten. Bitten Sie den Absender, sie erneut zu senden.',
      notEldat: 'Das ist keine ELDATsmart-Datei.',
      invoice:
        'Das ist eine Abrechnung. Importieren lassen sich nur Bereitstellungsmeldungen und Transportaufträge.',
      measurementProtocol:
        'Das ist ein Messprotokoll. Importieren lassen sich nur Bereitstellungsmeldungen und Transportaufträge.',
      deliveryNote:
        'Das ist ein Lieferschein. Importieren lassen sich nur Bereitstellungsmeldungen und Transportaufträge.',
      severalMessages:
        'Die Datei enthält mehrere Dokumente. Bitten Sie den Absender um eine Datei je Dokument.',
      invalidField: 'Eine Angabe fehlt oder ist ungültig. Nennen Sie dem Absender diesen Namen: {{subject}}.',
      unknownCoordinateSystem:
        'Die Positionen nutzen das unbekannte Koordinatensystem {{subject}}. Bitten Sie den Absender um WGS 84, UTM oder Gauß-Krüger.',
      implausiblePosition: 'Eine Position passt nicht zu ihrem Koordinatensystem ({{subject}}).',
      unsupportedUnit: 'Eine Menge steht nur in der Einheit „{{subject}}“, die Stammweg nicht verwendet.',
      unusableQuantity:
        'Ein Polter hat die Menge {{subject}}. Erlaubt sind Mengen über 0 bis 100.000 und nur ganze Stückzahlen.',
      noPiles: 'Die Datei nennt keinen Polter.',
      tooManyPiles:
        'Die Datei hat mehr als 200 Polter in einem Los oder Auftrag. Bitten Sie den Absender, sie aufzuteilen.',
    },
  },
};
