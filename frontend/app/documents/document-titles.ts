import { DOCUMENT_KIND_NAMES } from '@stammweg/domain/eldat';

/** `DOCUMENT_KIND_NAMES` with a soft hyphen for large text, which e-mails and PDFs must not contain. */
export const DOCUMENT_TITLES = {
  ...DOCUMENT_KIND_NAMES,
  harvestReport: { ...DOCUMENT_KIND_NAMES.harvestReport, de: 'Bereitstellungs\u00ADmeldung' },
};
