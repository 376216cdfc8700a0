import type { map as english } from '../en/map';

export const map: typeof english = {
  layerLabel: 'Kartenansicht',
  layer: { road: 'Straße', terrain: 'Gelände', satellite: 'Satellit' },
  route: { approach: 'Anfahrtsweg', exit: 'Abfuhrweg' },
  showMyPosition: 'Meinen Standort zeigen',
  drawRoutes: 'Wege einzeichnen',
  editRoutes: 'Wege bearbeiten',
  sites: {
    count_one: '{{count}} Ort',
    count_other: '{{count}} Orte',
    search: 'Ort suchen',
    markerLimit: '{{shownCount}} von {{totalCount}} Orten sichtbar. Die übrigen finden Sie über die Suche.',
    emptyTitle: 'Noch keine Orte',
    emptyMessage: 'Hier erscheinen die Orte Ihres Betriebs und Ihrer Aufträge.',
  },
  orders: {
    count_one: '{{count}} offener Auftrag',
    count_other: '{{count}} offene Aufträge',
    none: 'Kein offener Auftrag',
  },
  snippet: {
    title: 'Karte und Wege',
    open: 'Karte öffnen',
    noRoutes: 'Noch keine Wege eingezeichnet',
  },
  editor: {
    routeLabel: 'Einzuzeichnender Weg',
    kind: { approach: 'Anfahrt', exit: 'Abfuhr' },
    hint: {
      approach: 'Anfahrt Punkt für Punkt antippen.',
      exit: 'Abfuhr Punkt für Punkt antippen.',
    },
    undo: 'Rückgängig',
    clear: 'Löschen',
    addMyPosition: 'GPS-Punkt',
    save: 'Wege speichern',
    saved: 'Wege gespeichert',
    tooFewPoints:
      'Ein Weg braucht mindestens zwei Punkte. Setzen Sie einen weiteren oder löschen Sie den Weg.',
    distantTitle: 'Sie sind {{distance}} von diesem Ort entfernt',
    distantMessage: 'Der Weg würde über Ihren jetzigen Standort führen.',
    addAnyway: 'Punkt setzen',
    tooManyPoints: 'Ein Weg kann höchstens {{limit}} Punkte haben.',
  },
};
