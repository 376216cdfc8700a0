import { useIsFocused } from '@react-navigation/native';
import { calculateCourse, type LatLng } from '@stammweg/domain';
import { useMemo, useState } from 'react';
import { showToast } from '../../src/components';
import { useExchange, type ListedPosting } from '../../src/hooks/use-exchange';
import { useArticles } from '../../src/hooks/use-master-data';
import { describeErrorCode } from '../../src/lib';
import type { ExchangeService } from '../../src/services/exchange-service';
import type { MapListItem } from '../shared/map-list/site-markers';
import { applyPostingQuery, type LocatedPosting, type PostingQuery } from './posting-query';

export type PostingItem = ListedPosting & LocatedPosting & MapListItem & { articleName: string };

interface PostingList extends Pick<ExchangeService, 'acceptPosting'> {
  items: PostingItem[];
  /** Changes whenever the list is sorted anew. */
  listKey: string;
  /** How many items at the end arrived after the list was sorted. */
  arrivalCount: number;
  /** The open postings, whatever the query. */
  openItems: PostingItem[];
  checkedAt: string | null;
  isLoading: boolean;
  refreshList: () => Promise<void>;
}

function usePostingItems(postings: ListedPosting[], devicePosition: LatLng | null): PostingItem[] {
  const { data: articles } = useArticles();
  return useMemo(() => {
    const articleNames = new Map(articles?.map(({ code, name }) => [code, name]));
    return postings.map((posting) => {
      const { name, lat, lng } = posting.location;
      return {
        ...posting,
        siteId: [name, lat, lng].join(),
        siteName: name,
        position: { lat, lng },
        course: devicePosition && calculateCourse(devicePosition, { lat, lng }),
        articleName: articleNames.get(posting.articleCode) ?? posting.articleCode,
      };
    });
  }, [postings, devicePosition, articles]);
}

/**
 * Sorts the postings when the user changes `query`, refreshes or returns to the screen.
 * In between, every item keeps its index and new postings are appended, so that no button moves before a tap.
 */
export function usePostingList(query: PostingQuery, devicePosition: LatLng | null): PostingList {
  const { postings, checkedAt, isLoading, refreshPostings, acceptPosting } = useExchange();
  const allItems = usePostingItems(postings, devicePosition);
  const openItems = useMemo(() => allItems.filter(({ isGone }) => !isGone), [allItems]);
  const matchingIds = useMemo(
    () => applyPostingQuery(openItems, query).map(({ id }) => id),
    [openItems, query],
  );
  const [refreshCount, setRefreshCount] = useState(0);
  const listKey = JSON.stringify([query, refreshCount, useIsFocused(), postings.length > 0]);
  const [listing, setListing] = useState({ listKey, ids: matchingIds, sortedCount: matchingIds.length });

  const extendedIds = [...new Set([...listing.ids, ...matchingIds])];
  if (listing.listKey !== listKey) setListing({ listKey, ids: matchingIds, sortedCount: matchingIds.length });
  else if (extendedIds.length > listing.ids.length) setListing({ ...listing, ids: extendedIds });

  const items = useMemo(() => {
    const itemsById = new Map(allItems.map((item) => [item.id, item]));
    return listing.ids.flatMap((id) => itemsById.get(id) ?? []);
  }, [allItems, listing.ids]);

  async function refreshList(): Promise<void> {
    const result = await refreshPostings();
    if (!result.ok) showToast(describeErrorCode(result.code), 'error');
    setRefreshCount((count) => count + 1);
  }

  const arrivalCount = listing.ids.length - listing.sortedCount;
  return { items, listKey, arrivalCount, openItems, checkedAt, isLoading, refreshList, acceptPosting };
}
