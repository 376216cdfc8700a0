import { buildMasterSubquery } from './master-records';
import type { SqlSession } from './sql-session';

export interface TransportSuggestion {
  destinationId: string | null;
  haulierId: string | null;
}

/** Returns the active destination and haulier that the organisation last used for `articleCode`. */
export async function findTransportSuggestion(
  sql: SqlSession,
  articleCode: string,
): Promise<TransportSuggestion> {
  async function findLastUsedId(kind: 'location' | 'haulier', column: string): Promise<string | null> {
    const [id] = await sql.selectValues<string>(
      `SELECT ${column} FROM order_rows r INDEXED BY order_rows_by_creation
       WHERE is_own AND article_code = ? AND ${buildMasterSubquery(kind, column, "confirmed_data ->> 'active'")}
       ORDER BY created_at DESC LIMIT 1`,
      [articleCode],
    );
    return id ?? null;
  }
  return {
    destinationId: await findLastUsedId('location', 'r.destination_id'),
    haulierId: await findLastUsedId('haulier', 'r.haulier_id'),
  };
}
