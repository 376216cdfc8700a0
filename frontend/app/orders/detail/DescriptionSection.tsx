import {
  buildAmendChange,
  listEditableFields,
  orderFieldsSchema,
  type OrderAggregate,
} from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ContentCard, Section } from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import type { OrderDetail } from '../../../src/services/order-detail';
import { TextEntrySheet } from './TextEntrySheet';

function DescriptionSheet({
  aggregate,
  onClose,
}: {
  aggregate: OrderAggregate;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const submitChanges = useSubmitChanges();
  // Fixed on opening, so that a change pulled during editing conflicts instead of being overwritten.
  const [baseAggregate] = useState(aggregate);

  async function saveDescription(serviceDescription: string): Promise<void> {
    const change = buildAmendChange(baseAggregate, { serviceDescription });
    if (change) await submitChanges([change]);
  }

  return (
    <TextEntrySheet
      title={t('orders.description.edit')}
      label={t('common.orderField.serviceDescription')}
      submitLabel={t('common.button.save')}
      textSchema={orderFieldsSchema.shape.serviceDescription}
      initialText={baseAggregate.order.serviceDescription}
      onSubmit={saveDescription}
      onClose={onClose}
    />
  );
}

export function DescriptionSection({ detail: { aggregate } }: { detail: OrderDetail }): ReactElement | null {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { serviceDescription } = aggregate.order;
  const isEditable = listEditableFields(aggregate.order, useCurrentUser()).includes('serviceDescription');
  if (!serviceDescription && !isEditable && !isEditing) return null;
  return (
    <Section
      title={t('common.orderField.serviceDescription')}
      action={
        isEditable && (
          <Button
            variant="ghost"
            label={t('common.button.edit')}
            accessibilityLabel={t('orders.description.edit')}
            onPress={() => setIsEditing(true)}
          />
        )
      }
    >
      <ContentCard>
        <AppText selectable color={serviceDescription ? 'text' : 'textSecondary'}>
          {serviceDescription || t('orders.description.empty')}
        </AppText>
      </ContentCard>
      {isEditing && <DescriptionSheet aggregate={aggregate} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
