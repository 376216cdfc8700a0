import type { Change } from '@stammweg/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { IconName } from '../../constants';
import {
  AppText,
  Button,
  IconSquare,
  ListRow,
  MessageDialog,
  RowGroup,
  showErrorToast,
} from '../../src/components';
import { useScreenAdapters } from '../../src/device/screen-adapters-context';
import { useAlerts, useDismissAlert } from '../../src/hooks/use-sync';
import type { SyncAlert } from '../../src/db/alerts';
import { useAppNavigation } from '../navigation/use-app-navigation';
import { formatFieldNames } from '../shared/order/field-names';

const ALERT_ICONS: Record<SyncAlert['kind'], IconName> = {
  conflict: 'git-compare-outline',
  orderLost: 'swap-horizontal-outline',
  workInterrupted: 'call-outline',
  pileOverbooked: 'layers-outline',
  pileReduced: 'layers-outline',
  timberHeldBack: 'lock-closed-outline',
};

function describeChange(t: TFunction, change: Change): string {
  return change.kind === 'amendOrder'
    ? formatFieldNames(t, Object.keys(change.fields))
    : t(`account.change.${change.kind}`);
}

function AlertRow({ alert, onOpen }: { alert: SyncAlert; onOpen: () => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const { dialPhoneNumber } = useScreenAdapters();
  const { kind, locationName, orderNumber, contact, discardedChanges = [] } = alert;
  const orderProps = { title: locationName, meta: orderNumber ?? undefined };
  if (contact) {
    return (
      <ListRow
        {...orderProps}
        trailing={<IconSquare icon="call-outline" />}
        onPress={() => dialPhoneNumber(contact.phone)}
      >
        <AppText variant="caption">{`${t('orders.contacts.call', { name: contact.name })}\n${contact.phone}`}</AppText>
      </ListRow>
    );
  }
  const changeNames = [...new Set(discardedChanges.map((change) => describeChange(t, change)))];
  return (
    <ListRow {...orderProps} onPress={kind === 'orderLost' ? undefined : onOpen}>
      {changeNames.length > 0 && (
        <AppText variant="caption">
          {t('account.alert.discarded', { changes: changeNames.join(', ') })}
        </AppText>
      )}
    </ListRow>
  );
}

/** Shows the alerts of a sync on any screen. Alerts of one kind share a dialog. */
export function SyncAlertDialog(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dismissAlert = useDismissAlert();
  const { data: allAlerts = [] } = useAlerts();
  const kind = allAlerts[0]?.kind;
  if (!kind) return null;
  const alerts = allAlerts.filter((alert) => alert.kind === kind);

  async function dismissAlerts(): Promise<void> {
    await Promise.all(alerts.map((alert) => dismissAlert(alert.id))).catch(showErrorToast);
  }

  async function openOrder({ orderId }: SyncAlert): Promise<void> {
    await dismissAlerts();
    navigation.navigate('OrderDetail', { orderId });
  }

  return (
    <MessageDialog
      icon={ALERT_ICONS[kind]}
      tone="amber"
      title={t(`account.alert.${kind}.title`, { count: alerts.length })}
      message={t(`account.alert.${kind}.message`)}
      footer={<Button label={t('common.button.ok')} hasInitialCooldown onPress={dismissAlerts} />}
      // The dialog appears unasked, so a tap that was meant for the screen must not dismiss it.
      onClose={Keyboard.dismiss}
    >
      <RowGroup>
        {alerts.map((alert) => (
          <AlertRow key={alert.id} alert={alert} onOpen={() => openOrder(alert)} />
        ))}
      </RowGroup>
    </MessageDialog>
  );
}
