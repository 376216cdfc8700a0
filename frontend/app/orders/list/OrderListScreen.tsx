import { canCreateOrders } from '@stammweg/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorView,
  IconButton,
  ListDetailLayout,
  LoadingView,
  ScreenFrame,
} from '../../../src/components';
import type { OrderSort } from '../../../src/db/order-filter';
import { useOrderSearch, usePrefetchOrderSearch } from '../../../src/hooks/use-order-list';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useLayoutSize } from '../../../src/lib';
import type { TabScreenProps } from '../../navigation/types';
import { OrderDetailPane } from '../OrderDetailPane';
import { EmptyOrderList } from './EmptyOrderList';
import { applySelection, countActiveFilters } from './filter-selection';
import { OrderCardList } from './OrderCardList';
import { OrderListToolbar } from './OrderListToolbar';
import { OrderTable } from './OrderTable';
import { useOrderSelection } from './use-order-selection';
import { useSearchCriteria } from './use-search-criteria';

function OrderBrowser({ route, navigation }: TabScreenProps<'Orders'>): ReactElement {
  const { t } = useTranslation();
  const layoutSize = useLayoutSize();
  const canCreate = canCreateOrders(useCurrentUser());
  const { filter: presetFilter, title: presetTitle = t('orders.filter.preset') } = route.params ?? {};
  const [sort, setSort] = useState<OrderSort>();
  const prefetchSearch = usePrefetchOrderSearch();
  const { search, selection, setSearch, setSelection } = useSearchCriteria((criteria) =>
    prefetchSearch(applySelection({ ...presetFilter, search: criteria.search }, criteria.selection), sort),
  );

  const baseFilter = useMemo(() => ({ ...presetFilter, search }), [presetFilter, search]);
  const filter = applySelection(baseFilter, selection);
  const { rows, firstPage, isLoading, isError, loadMore, refetch } = useOrderSearch(filter, sort);
  const { counts, resultKey } = firstPage ?? {};
  const { selectedOrderId, isPreselected, selectOrder, handleOrderRemoved } = useOrderSelection(rows);
  const isFiltered = presetFilter !== undefined || search !== '' || countActiveFilters(selection) > 0;
  const CreateButton = layoutSize === 'landscape' && !selectedOrderId ? Button : IconButton;

  function openNewOrder(): void {
    navigation.navigate('NewOrder');
  }

  function removePreset(): void {
    navigation.setParams({ filter: undefined, title: undefined });
  }

  function showAllOrders(): void {
    setSearch('');
    setSelection({});
    removePreset();
  }

  function renderContent(): ReactElement {
    if (isLoading) return <LoadingView />;
    if (isError) return <ErrorView error={null} onRetry={refetch} />;
    if (rows.length === 0) {
      return (
        <EmptyOrderList
          isFiltered={isFiltered}
          canCreate={canCreate}
          onShowAll={showAllOrders}
          onCreate={openNewOrder}
        />
      );
    }
    const collectionProps = {
      rows,
      selectedOrderId,
      scrollKey: resultKey,
      onSelect: selectOrder,
      onEndReached: loadMore,
    };
    return layoutSize === 'landscape' ? (
      <OrderTable {...collectionProps} sort={sort} onSortChange={setSort} />
    ) : (
      <OrderCardList {...collectionProps} onDeleted={handleOrderRemoved} />
    );
  }

  return (
    <ListDetailLayout
      onCloseDetail={() => selectOrder(null)}
      list={
        <ScreenFrame
          title={t('common.tab.orders')}
          subtitle={counts && t('orders.list.count', { count: counts.matchCount })}
          isScrollable={false}
          actions={
            canCreate && (
              <CreateButton
                variant="filled"
                icon="add"
                label={t('orders.new.title')}
                onPress={openNewOrder}
              />
            )
          }
          toolbar={
            <OrderListToolbar
              search={search}
              onSearchChange={setSearch}
              presetLabel={presetFilter && presetTitle}
              onRemovePreset={removePreset}
              baseFilter={baseFilter}
              selection={selection}
              counts={counts}
              onChange={setSelection}
            />
          }
        >
          {renderContent()}
        </ScreenFrame>
      }
      detail={
        selectedOrderId && (
          <OrderDetailPane
            orderId={selectedOrderId}
            isPreselected={isPreselected}
            onClose={layoutSize === 'portrait' ? undefined : () => selectOrder(null)}
            onRemoved={() => handleOrderRemoved(selectedOrderId)}
          />
        )
      }
    />
  );
}

export function OrderListScreen(props: TabScreenProps<'Orders'>): ReactElement {
  // A different `filter` remounts the list, so that it shows exactly what the tile that opened it counts.
  return <OrderBrowser key={JSON.stringify(props.route.params?.filter)} {...props} />;
}
