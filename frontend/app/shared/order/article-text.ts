import type { OrderSummary } from '../../../src/db/order-summaries';
import { joinMetaParts } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';

export function getArticleName({ articles }: OrderDetail, articleCode: string): string {
  return articles[articleCode]?.name ?? articleCode;
}

/** Returns the first article, with its wood type unless the name contains it, and `+n` for the others. */
export function formatRowArticle({ articleName, woodType, otherArticleCount }: OrderSummary): string {
  const firstArticle = joinMetaParts([!articleName.includes(woodType) && woodType, articleName]);
  return otherArticleCount > 0 ? `${firstArticle} +${otherArticleCount}` : firstArticle;
}
