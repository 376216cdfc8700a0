import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListRow } from '../../../src/components';
import { joinMetaParts, useFormatters } from '../../../src/lib';
import type { BoardItem } from '../board/board-items';

export function BulkItemRow({ item, children }: { item: BoardItem; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const reference =
    item.queue === 'readyTimber'
      ? t('common.pile.name', { number: item.readyPile.pile.number })
      : item.order.number;
  return (
    <ListRow
      title={item.locationName}
      meta={joinMetaParts([reference, item.articleName])}
      trailing={
        <AppText variant="strong" color="primary" isTabular>
          {formatAmount(item)}
        </AppText>
      }
      testID="bulk-item"
    >
      {children}
    </ListRow>
  );
}
