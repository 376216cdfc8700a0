import { sumAmountsByUnit, type Language, type Unit } from '@stammweg/domain';
import { UNIT_LABELS } from '../common/unit-labels';
import { composeMail } from '../mail/compose-mail';
import type { MailMessage } from '../mail/mail-service';
import type { PendingNotification, Recipient } from './notification-repository';
import { isNumberOnlyKind, type NotificationKind } from './order-notifications';

interface LocaleFormats {
  numberFormat: Intl.NumberFormat;
  dateFormat: Intl.DateTimeFormat;
  formatInstant: (instant: string, timeZone: string) => string;
}

interface NotificationTexts extends LocaleFormats {
  titles: Record<NotificationKind, string>;
  formatBundleSubject: (orderCount: number) => string;
  formatSplitOrigin: (parentNumber: string) => string;
  formatReplyDeadline: (deadline: string) => string;
  units: Record<Unit, string>;
  footer: string;
}

function createLocaleFormats(locale: string): LocaleFormats {
  return {
    numberFormat: new Intl.NumberFormat(locale),
    dateFormat: new Intl.DateTimeFormat(locale, { dateStyle: 'medium', timeZone: 'UTC' }),
    formatInstant: (instant, timeZone) =>
      new Date(instant).toLocaleString(locale, { dateStyle: 'medium', timeStyle: 'short', timeZone }),
  };
}

const TEXTS: Record<Language, NotificationTexts> = {
  en: {
    ...createLocaleFormats('en-GB'),
    titles: {
      fellingOrder: 'New felling order',
      assigned: 'New freight order, please accept or decline',
      termsChanged: 'Freight order changed, please confirm again',
      withdrawn: 'Order is no longer assigned to you',
      deadlineMissed: 'Order not answered in time, no longer assigned to you',
      split: 'Order was split and no longer applies',
      accepted: 'Transport accepted',
      declined: 'Order declined, please reassign it',
      postedAfterDecline: 'Order declined, now on the freight exchange',
      postedAfterDeadline: 'Order not answered in time, now on the freight exchange',
      needsHaulier: 'Transport request needs a haulier',
      timberReady: 'Timber is ready for pickup',
      timberHeldBack: 'Timber is held back by the forester, no pickup for now',
      postingHeldBack: 'Taken off the freight exchange, please post again once the timber is released',
      pileReduced: 'Pile is now smaller than requested, please reduce or cancel the transport',
      cancelled: 'Order cancelled',
    },
    formatBundleSubject: (orderCount) => `News on ${orderCount} orders`,
    formatSplitOrigin: (parentNumber) => `split from ${parentNumber}`,
    formatReplyDeadline: (deadline) => `answer by ${deadline}`,
    units: UNIT_LABELS.en,
    footer: 'Open Stammweg for the details. You can switch these e-mails off in Settings.',
  },
  de: {
    ...createLocaleFormats('de-DE'),
    titles: {
      fellingOrder: 'Neuer Einschlagsauftrag',
      assigned: 'Neuer Transportauftrag, bitte annehmen oder ablehnen',
      termsChanged: 'Transportauftrag geändert, bitte erneut bestätigen',
      withdrawn: 'Auftrag ist Ihnen nicht mehr zugewiesen',
      deadlineMissed: 'Antwortfrist abgelaufen, Auftrag ist Ihnen nicht mehr zugewiesen',
      split: 'Auftrag wurde aufgeteilt und gilt nicht mehr',
      accepted: 'Transport angenommen',
      declined: 'Auftrag abgelehnt, bitte neu vergeben',
      postedAfterDecline: 'Auftrag abgelehnt, jetzt in der Frachtenbörse',
      postedAfterDeadline: 'Auftrag nicht rechtzeitig beantwortet, jetzt in der Frachtenbörse',
      needsHaulier: 'Transportanfrage braucht einen Fuhrunternehmer',
      timberReady: 'Holz ist abfuhrbereit',
      timberHeldBack: 'Förster hält das Holz zurück, vorerst keine Abfuhr',
      postingHeldBack: 'Aus der Frachtenbörse genommen, bitte nach Freigabe des Holzes erneut einstellen',
      pileReduced: 'Polter ist jetzt kleiner als angefragt, bitte Transportmenge verringern oder stornieren',
      cancelled: 'Auftrag storniert',
    },
    formatBundleSubject: (orderCount) => `Neues zu ${orderCount} Aufträgen`,
    formatSplitOrigin: (parentNumber) => `Teil von ${parentNumber}`,
    formatReplyDeadline: (deadline) => `Antwort bis ${deadline} Uhr`,
    units: UNIT_LABELS.de,
    footer:
      'Die Einzelheiten finden Sie in Stammweg. Diese E-Mails können Sie in den Einstellungen abschalten.',
  },
};

/** Mail passes through other people's servers, so it holds no notes, descriptions or people's names. */
function describeOrder(
  notification: PendingNotification,
  texts: NotificationTexts,
  timeZone: string,
): string {
  const { numberFormat, dateFormat, formatInstant, formatReplyDeadline, formatSplitOrigin, units } = texts;
  const { kind, number, parentNumber, locationName, amounts, plannedStart, plannedEnd } = notification;
  if (isNumberOnlyKind(kind)) return number;
  const totals = sumAmountsByUnit(amounts).map(
    ({ quantity, unit }) => `${numberFormat.format(quantity)} ${units[unit]}`,
  );
  const parts = [number, locationName, ...totals];
  // Under this title, a felling order's work dates would be read as a pickup window.
  const isHarvestNotice = kind === 'timberReady' && notification.type === 'felling';
  if (plannedStart && plannedEnd && !isHarvestNotice) {
    parts.push(dateFormat.formatRange(new Date(plannedStart), new Date(plannedEnd)));
  }
  if (kind === 'assigned' && notification.replyDeadline) {
    parts.push(formatReplyDeadline(formatInstant(notification.replyDeadline, timeZone)));
  }
  if (parentNumber) parts.push(formatSplitOrigin(parentNumber));
  return parts.join(' · ').replace(/\s+/g, ' ');
}

export function composeNotificationMail(
  recipient: Recipient,
  notifications: PendingNotification[],
  timeZone: string,
): MailMessage {
  const texts = TEXTS[recipient.language];
  const sections = [...new Set(notifications.map(({ kind }) => kind))].map((kind) => {
    const lines = notifications
      .filter((notification) => notification.kind === kind)
      .map((notification) => `- ${describeOrder(notification, texts, timeZone)}`);
    return [`${texts.titles[kind]}:`, ...lines].join('\n');
  });
  const orderNumbers = [...new Set(notifications.map(({ number }) => number))];
  const subject =
    orderNumbers.length === 1
      ? `${orderNumbers[0]}: ${notifications.map(({ kind }) => texts.titles[kind]).join('; ')}`
      : texts.formatBundleSubject(orderNumbers.length);
  return composeMail(recipient, subject, [...sections, texts.footer]);
}
