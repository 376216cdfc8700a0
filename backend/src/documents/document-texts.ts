import type { Language } from '@stammweg/domain';

interface DocumentTexts {
  revision: string;
  describePage: (pageNumber: number, pageCount: number) => string;
  pdfFooter: string;
  greeting: string;
  describeSender: (userName: string, organisationName: string) => string;
  attachmentHint: string;
}

export const DOCUMENT_TEXTS: Record<Language, DocumentTexts> = {
  en: {
    revision: 'Revision',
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
    describePage: (pageNumber, pageCount) => `Seite ${pageNumber} von ${pageCount}`,
    pdfFooter: 'Erstellt mit Stammweg aus einem Dokument nach ELDATsmart 1.0.3',
    greeting: 'Guten Tag,',
    describeSender: (userName, organisationName) =>
      `${userName} (${organisationName}) sendet Ihnen dieses Dokument:`,
    attachmentHint:
      'Das PDF ist zum Lesen. Die .eldat-Datei (ELDATsmart 1.0.3) ist für Ihre Software. Eine Antwort geht an den Absender.',
  },
};
