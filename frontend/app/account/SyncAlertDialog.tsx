import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button, ListRow, MessageDialog, RowGroup, showErrorToast } from '../../src/components';
import { useAlerts, useDismissAlert } from '../../src/hooks/use-sync';
import type { SyncAlert } from '../../src/db/alerts';
import { useAppNavigation } from '../navigation/use-app-navigation';

/** Tells the user of conflicts and lost orders on any screen. Alerts of one kind share a dialog. */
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
      icon={kind === 'conflict' ? 'git-compare-outline' : 'swap-horizontal-outline'}
      tone="amber"
      title={t(`account.alert.${kind}.title`, { count: alerts.length })}
      message={t(`account.alert.${kind}.message`)}
      footer={<Button label={t('common.button.ok')} hasInitialCooldown onPress={dismissAlerts} />}
      // The dialog appears unasked, so a tap that was meant for the screen must not dismiss it.
      onClose={Keyboard.dismiss}
    >
      <RowGroup>
        {alerts.map((alert) => (
          <ListRow
            key={alert.id}
            title={alert.locationName}
            meta={alert.orderNumber ?? undefined}
            onPress={kind === 'conflict' ? () => openOrder(alert) : undefined}
          />
        ))}
      </RowGroup>
    </MessageDialog>
  );
}
