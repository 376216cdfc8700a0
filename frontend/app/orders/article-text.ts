import type { OrderListRow } from '../../src/db/order-list';
import { joinMetaParts } from '../../src/lib';
import type { OrderDetail } from '../../src/services/order-detail';

export function getArticleName({ articles }: OrderDetail, articleCode: string): string {
  return articles[articleCode]?.name ?? articleCode;
}

/** Returns the article's name, preceded by its wood type unless the name contains it. */
export function formatRowArticle({ articleName, woodType }: OrderListRow): string {
  return joinMetaParts([!articleName.includes(woodType) && woodType, articleName]);
}
