import type { Article } from '@stammweg/domain';
import { useArticles } from '../../../src/hooks/use-master-data';
import type { OrderDetail } from '../../../src/services/order-detail';

/** The order's own articles come first, and stay available even if they have been deactivated. */
export function usePileArticles({ articles: orderArticles }: OrderDetail): Article[] {
  const { data: activeArticles = [] } = useArticles();
  return [...Object.values(orderArticles), ...activeArticles.filter(({ code }) => !orderArticles[code])];
}
