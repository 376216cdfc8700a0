import type { Language } from '@stammweg/domain';
import type { DocumentWithLatestSequence } from './document-repository';

interface DocumentTexts {
  revision: string;
  describeReplacement: (latestSequence: number) => string;
  describePage: (pageNumber: number, pageCount: number) => string;
  pdfFooter: string;
  greeting: string;
  describeSender: (userName: string, organisationName: string) => string;
  attachmentHint: string;
}

export const DOCUMENT_TEXTS: Record<Language, DocumentTexts> = {
  en: {
    revision: 'Revision',
    describeReplacement: (latestSequence) => `This revision has been replaced by revision ${latestSequence}.`,
    describePage: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}`,
    pdfFooter: 'Made with Stammweg from an ELDATsmart 1.0.3 document',
    greeting: 'Hello,',
    describeSender: (userName, organisationName) =>
      `${userName} of ${organisationName} sends you this document:`,
    attachmentHint:
      'The PDF is for reading. The .eldat file (ELDATsmart 1.0.3) is for your software. A reply goes to the sender.',
  },
  de: {
    revision: 'Fassung',
    describeReplacement: (latestSequence) => `Diese Fassung wurde durch Fassung ${latestSequence} ersetzt.`,
    describePage: (pageNumber, pageCount) => `Seite ${pageNumber} von ${pageCount}`,
    pdfFooter: 'Erstellt mit Stammweg aus einem Dokument nach ELDATsmart 1.0.3',
    greeting: 'Guten Tag,',
    describeSender: (userName, organisationName) =>
      `${userName} (${organisationName}) sendet Ihnen dieses Dokument:`,
    attachmentHint:
      'Das PDF ist zum Lesen. Die .eldat-Datei (ELDATsmart 1.0.3) ist für Ihre Software. Eine Antwort geht an den Absender.',
  },
};

/** Returns null for the latest revision. */
export function buildReplacementNotice(
  { sequence, latestSequence }: DocumentWithLatestSequence,
  language: Language,
): string | null {
  return latestSequence > sequence ? DOCUMENT_TEXTS[language].describeReplacement(latestSequence) : null;
}
