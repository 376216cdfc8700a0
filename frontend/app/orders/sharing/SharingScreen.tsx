import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ContentCard,
  KeyValueRow,
  NextStepButton,
  RowGroup,
  ScreenFrame,
  Section,
  showToast,
  SwitchRow,
  useLeaveGuard,
} from '../../../src/components';
import { useOrganisations, usePartners } from '../../../src/hooks/use-master-data';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import { joinMetaParts } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import type { StackScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { OrderLoader } from '../../shared/order/OrderLoader';
import { OrderOverviewCard } from '../../shared/order/OrderOverviewCard';
import { TimelineSection } from '../../shared/order/TimelineSection';
import { ViewerList } from './ViewerList';

function SharedContentSummary({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { order, notes, photos } = detail.aggregate;
  return (
    <Section title={t('orders.sharing.content')}>
      <OrderOverviewCard detail={detail} />
      <ContentCard>
        {order.serviceDescription ? (
          <KeyValueRow
            isStacked
            label={t('common.orderField.serviceDescription')}
            value={order.serviceDescription}
          />
        ) : null}
        <KeyValueRow label={t('orders.notes.title')} value={notes.length} />
        <KeyValueRow label={t('media.title')} value={photos.length} />
      </ContentCard>
      <TimelineSection aggregate={detail.aggregate} />
    </Section>
  );
}

function SharingForm({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const submitChanges = useSubmitChanges();
  const { data: organisations = [] } = useOrganisations();
  const { data: partners } = usePartners();
  const { id: orderId, number, sharedWithOrgIds } = detail.aggregate.order;
  // Holds only the switches that the user moved, so that a colleague's concurrent change survives the save.
  const [accessByOrgId, setAccessByOrgId] = useState<Record<string, boolean>>({});

  // A former partner stays listed while it has access, so that the access can be withdrawn.
  const candidates = organisations.filter(
    ({ id }) => sharedWithOrgIds.includes(id) || partners?.some((partner) => partner.id === id),
  );
  const hasAccess = (orgId: string): boolean => accessByOrgId[orgId] ?? sharedWithOrgIds.includes(orgId);
  const selectedOrgIds = candidates.map(({ id }) => id).filter(hasAccess);
  const addedOrgIds = selectedOrgIds.filter((orgId) => !sharedWithOrgIds.includes(orgId));
  const removedOrgIds = sharedWithOrgIds.filter((orgId) => !hasAccess(orgId));
  const hasChanges = addedOrgIds.length > 0 || removedOrgIds.length > 0;
  const { allowLeaving } = useLeaveGuard(hasChanges);

  async function saveSharing(): Promise<void> {
    await submitChanges([{ kind: 'shareOrder', orderId, addedOrgIds, removedOrgIds }]);
    showToast(t('common.event.share'));
    allowLeaving();
    navigation.goBack();
  }

  return (
    <ScreenFrame
      title={t('orders.action.share')}
      subtitle={joinMetaParts([detail.location?.name, number])}
      footer={
        <NextStepButton label={t('common.button.save')} isDisabled={!hasChanges} onPress={saveSharing} />
      }
      summary={<SharedContentSummary detail={detail} />}
    >
      <Banner icon="lock-closed-outline" tone="teal" message={t('orders.sharing.explanation')} />
      <Section title={t('orders.sharing.partners')}>
        {partners?.length === 0 && <Banner tone="grey" message={t('orders.sharing.noPartners')} />}
        {candidates.length > 0 && (
          <RowGroup>
            {candidates.map(({ id, name, city }) => (
              <SwitchRow
                key={id}
                label={name}
                description={city}
                isChecked={hasAccess(id)}
                onChange={(isChecked) => setAccessByOrgId({ ...accessByOrgId, [id]: isChecked })}
              />
            ))}
          </RowGroup>
        )}
      </Section>
      <Section title={t('orders.sharing.viewers')}>
        <ViewerList detail={detail} sharedOrgIds={selectedOrgIds} />
      </Section>
    </ScreenFrame>
  );
}

export function SharingScreen({ route }: StackScreenProps<'Sharing'>): ReactElement {
  const { t } = useTranslation();
  return (
    <OrderLoader orderId={route.params.orderId} title={t('orders.action.share')}>
      {(detail) => <SharingForm detail={detail} />}
    </OrderLoader>
  );
}
