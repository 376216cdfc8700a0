import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../src/components';
import { useScreenAdapters } from '../../../src/device/screen-adapters-context';
import { useCurrentUser } from '../../../src/hooks/use-session';
import type { OrderDetail } from '../../../src/services/order-detail';
import { listContacts } from './ContactsSection';

/** Tells the driver not to load, and whom to call. Render it only if `hasHoldBackNotice`. */
export function HoldBackNotice({ detail }: { detail: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const { dialPhoneNumber } = useScreenAdapters();
  const contact = listContacts(detail, useCurrentUser()).at(0);
  return (
    <Banner
      tone="amber"
      icon="lock-closed-outline"
      title={t('common.event.holdBackTimber')}
      message={t('orders.banner.heldBackJob')}
    >
      {contact && (
        <Button
          variant="outline"
          icon="call-outline"
          label={t('orders.contacts.call', { name: contact.name })}
          onPress={() => dialPhoneNumber(contact.phone)}
        />
      )}
    </Banner>
  );
}
