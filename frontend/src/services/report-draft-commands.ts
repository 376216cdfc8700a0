import type { LocalDatabase } from '../db/local-database';
import { deleteReportDraft, saveReportDraft } from '../db/report-drafts';

export interface ReportDraftCommands {
  saveReportDraft: (orderId: string, draft: object) => Promise<void>;
  deleteReportDraft: (orderId: string) => Promise<void>;
}

export function createReportDraftCommands(database: LocalDatabase): ReportDraftCommands {
  return {
    saveReportDraft: (orderId, draft) => database.write((sql) => saveReportDraft(sql, orderId, draft)),
    deleteReportDraft: (orderId) => database.write((sql) => deleteReportDraft(sql, orderId)),
  };
}
