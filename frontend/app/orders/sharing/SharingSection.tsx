import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Section } from '../../../src/components';
import type { OrderDetail } from '../../../src/services/order-detail';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { ViewerList } from './ViewerList';

/** Only for users who may share the order. Other organisations do not receive the list of partners. */
export function SharingSection({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: orderId, sharedWithOrgIds } = detail.aggregate.order;
  if (!detail.availableActions.includes('share')) return null;
  return (
    <Section
      title={t('orders.sharing.viewers')}
      action={
        <Button
          variant="ghost"
          label={t('orders.sharing.share')}
          onPress={() => navigation.navigate('Sharing', { orderId })}
        />
      }
    >
      <ViewerList detail={detail} sharedOrgIds={sharedWithOrgIds} />
    </Section>
  );
}
