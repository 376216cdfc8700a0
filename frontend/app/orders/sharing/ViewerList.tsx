import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ORDER_TYPE_APPEARANCE, STATUS_APPEARANCE } from '../../../constants';
import { ListRow, RowGroup } from '../../../src/components';
import { useOrganisations } from '../../../src/hooks/use-master-data';
import type { OrderDetail } from '../../../src/services/order-detail';

interface ViewerListProps {
  detail: OrderDetail;
  sharedOrgIds: readonly string[];
}

/** Everyone who sees the order, each with the reason. */
export function ViewerList({ detail, sharedOrgIds }: ViewerListProps): ReactElement {
  const { t } = useTranslation();
  const { data: organisations = [] } = useOrganisations();
  const { organisation, forester, haulier } = detail;
  const { status, onExchange } = detail.aggregate.order;
  const isUnsent = detail.syncState === 'local';
  return (
    <RowGroup>
      {organisation && (
        <ListRow
          icon="business-outline"
          title={organisation.name}
          meta={t(isUnsent ? 'orders.sharing.reason.onceSent' : 'orders.sharing.reason.owner')}
        />
      )}
      {forester && (
        <ListRow
          {...ORDER_TYPE_APPEARANCE.felling}
          title={forester.name}
          meta={t(status === 'draft' ? 'orders.sharing.reason.onceSent' : 'orders.sharing.reason.forester')}
        />
      )}
      {haulier && (
        <ListRow
          {...ORDER_TYPE_APPEARANCE.transport}
          title={haulier.name}
          meta={t('orders.sharing.reason.haulier')}
        />
      )}
      {onExchange && (
        <ListRow
          {...STATUS_APPEARANCE.posted}
          title={t('orders.sharing.exchange')}
          meta={t('orders.sharing.reason.exchange')}
        />
      )}
      {organisations
        .filter(({ id }) => sharedOrgIds.includes(id))
        .map(({ id, name }) => (
          <ListRow
            key={id}
            icon="eye-outline"
            tone="grey"
            title={name}
            meta={t(isUnsent ? 'orders.sharing.reason.onceSent' : 'orders.sharing.reason.partner')}
          />
        ))}
    </RowGroup>
  );
}
