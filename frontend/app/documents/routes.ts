import type { AreaRoutes } from '../navigation/types';
import { DeliveryNoteScreen } from './DeliveryNoteScreen';
import { DocumentScreen } from './DocumentScreen';
import { ImportDocumentScreen } from './import/ImportDocumentScreen';

export type DocumentsStackParams = {
  Document: { orderId: string; documentId: string };
  DeliveryNote: { orderId: string; loadId: string };
  ImportDocument: undefined;
};

export const documentsRoutes: AreaRoutes<keyof DocumentsStackParams> = {
  screens: {
    Document: DocumentScreen,
    DeliveryNote: DeliveryNoteScreen,
    ImportDocument: ImportDocumentScreen,
  },
  tabs: {},
};
