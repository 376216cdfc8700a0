import type { Organisation, Person, User } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconSquare, ListRow, RowGroup, Section } from '../../../src/components';
import { useScreenAdapters } from '../../../src/device/screen-adapters-context';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { joinMetaParts } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import type { TextKey } from '../../../src/i18n';

interface Contact {
  roleKey: TextKey;
  name: string;
  phone: string;
}

/** Returns everyone on the order who has a phone number, except `user` and their own office. */
export function listContacts(detail: OrderDetail, user: User): Contact[] {
  function buildPersonContact(roleKey: TextKey, person: Person | null): Contact[] {
    return person?.phone && person.id !== user.id
      ? [{ roleKey, name: person.name, phone: person.phone }]
      : [];
  }
  function buildOfficeContact(roleKey: TextKey, organisation: Organisation | null): Contact[] {
    if (!organisation || organisation.id === user.orgId) return [];
    return [{ roleKey, name: organisation.name, phone: organisation.contactPhone }];
  }
  return [
    ...buildPersonContact('common.role.forester', detail.forester),
    ...buildOfficeContact('common.role.haulier', detail.haulierOrganisation),
    ...buildPersonContact('orders.contacts.creator', detail.creator),
    ...buildOfficeContact('common.role.client', detail.organisation),
  ];
}

export function ContactsSection({ detail }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { dialPhoneNumber } = useScreenAdapters();
  const contacts = listContacts(detail, useCurrentUser());
  if (contacts.length === 0) return null;
  return (
    <Section title={t('orders.contacts.title')}>
      <RowGroup>
        {contacts.map(({ roleKey, name, phone }) => (
          <ListRow
            key={roleKey}
            title={name}
            meta={joinMetaParts([t(roleKey), phone])}
            trailing={<IconSquare icon="call-outline" />}
            accessibilityLabel={joinMetaParts([t('orders.contacts.call', { name }), t(roleKey)])}
            onPress={() => dialPhoneNumber(phone)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
