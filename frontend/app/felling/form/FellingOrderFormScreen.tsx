import { ORDER_FIELD_NAMES, type Article, type Person } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  ButtonRow,
  ContentCard,
  NextStepButton,
  ScreenFrame,
  Section,
  SelectField,
  TextField,
} from '../../../src/components';
import { useArticles, useForesters } from '../../../src/hooks/use-master-data';
import { joinMetaParts } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import type { StackScreenProps } from '../../navigation/types';
import { EudrReferenceField } from '../../shared/fields/EudrReferenceField';
import { LocationField } from '../../shared/fields/LocationField';
import { PlannedDateFields } from '../../shared/fields/PlannedDateFields';
import type { SelectableLocation } from '../../shared/fields/use-selected-location';
import { formatFieldNames } from '../../shared/order/field-names';
import { MasterDataGuard } from '../../shared/order/MasterDataGuard';
import { OrderLoader } from '../../shared/order/OrderLoader';
import { FellingOrderSummary } from './FellingOrderSummary';
import { LineFields } from './LineFields';
import { useFellingOrderForm } from './use-felling-order-form';

const SITE_KINDS = ['harvestSite', 'pickup'] as const;
const FELLING_FIELD_NAMES = ORDER_FIELD_NAMES.filter((name) => name !== 'destinationId');

/** Returns the active records, and those that `detail` names even if they have been deactivated. */
function useSelectableRecords(detail: OrderDetail | null): { articles: Article[]; foresters: Person[] } {
  const { data: activeArticles = [] } = useArticles();
  const { data: activeForesters = [] } = useForesters();
  const inactiveArticles = Object.values(detail?.articles ?? {}).filter(({ active }) => !active);
  const forester = detail?.forester;
  const isForesterUnlisted = forester && !activeForesters.some(({ id }) => id === forester.id);
  return {
    articles: [...activeArticles, ...inactiveArticles],
    foresters: isForesterUnlisted ? [...activeForesters, forester] : activeForesters,
  };
}

function FellingOrderForm({ title, detail }: { title: string; detail: OrderDetail | null }): ReactElement {
  const { t } = useTranslation();
  const { articles, foresters } = useSelectableRecords(detail);
  const { form, editableFields, outdatedFields, isDraft, newLocations, addLocation, saveOrder, sendOrder } =
    useFellingOrderForm(detail);
  const { control } = form;
  const lockedFields = FELLING_FIELD_NAMES.filter((name) => !editableFields.includes(name));
  const canEditSite = editableFields.includes('locationId');
  const canEditForester = editableFields.includes('foresterId');

  function presetForester({ defaultForesterId }: SelectableLocation): void {
    if (canEditForester && foresters.some(({ id }) => id === defaultForesterId)) {
      form.setValue('foresterId', defaultForesterId, { shouldValidate: true });
    }
  }

  return (
    <ScreenFrame
      title={title}
      subtitle={joinMetaParts([detail?.location?.name, detail?.aggregate.order.number])}
      footer={
        <ButtonRow>
          <NextStepButton
            variant={isDraft ? 'outline' : 'filled'}
            label={t('common.button.save')}
            onPress={saveOrder}
          />
          {isDraft && (
            <NextStepButton icon="paper-plane-outline" label={t('common.button.send')} onPress={sendOrder} />
          )}
        </ButtonRow>
      }
      summary={
        <FellingOrderSummary
          control={control}
          articles={articles}
          foresters={foresters}
          newLocations={newLocations}
        />
      }
    >
      {outdatedFields.length > 0 && (
        <Banner
          tone="amber"
          title={t('felling.form.outdatedTitle', { fields: formatFieldNames(t, outdatedFields) })}
          message={t('felling.form.outdated')}
        />
      )}
      {lockedFields.length > 0 && (
        <Banner
          tone="grey"
          icon="lock-closed-outline"
          message={t('felling.form.locked', { fields: formatFieldNames(t, lockedFields) })}
        />
      )}
      {(canEditSite || canEditForester) && (
        <Section title={t('felling.form.siteSection')}>
          <ContentCard>
            {canEditSite && (
              <LocationField
                control={control}
                name="locationId"
                label={t('common.orderField.locationId')}
                kinds={SITE_KINDS}
                newLocations={newLocations}
                onAddLocation={addLocation}
                onSelect={presetForester}
              />
            )}
            {canEditForester && (
              <SelectField
                control={control}
                name="foresterId"
                label={t('common.orderField.foresterId')}
                options={foresters.map(({ id, name }) => ({ value: id, label: name }))}
              />
            )}
          </ContentCard>
        </Section>
      )}
      {editableFields.includes('lines') && <LineFields form={form} articles={articles} />}
      <Section title={t('felling.form.workSection')}>
        <ContentCard>
          {editableFields.includes('plannedStart') && (
            <PlannedDateFields
              control={control}
              startName="plannedStart"
              endName="plannedEnd"
              orderType="felling"
            />
          )}
          <TextField
            control={control}
            name="serviceDescription"
            label={t('common.orderField.serviceDescription')}
            hint={t('felling.form.descriptionHint')}
            isOptional
            multiline
          />
          <EudrReferenceField control={control} name="eudrReference" />
        </ContentCard>
      </Section>
    </ScreenFrame>
  );
}

export function FellingOrderFormScreen({ route }: StackScreenProps<'FellingOrderForm'>): ReactElement {
  const { t } = useTranslation();
  const orderId = route.params?.orderId;
  const title = t(orderId ? 'felling.form.editTitle' : 'felling.form.newTitle');
  return (
    <MasterDataGuard title={title}>
      {orderId ? (
        <OrderLoader orderId={orderId} title={title}>
          {(detail) => <FellingOrderForm title={title} detail={detail} />}
        </OrderLoader>
      ) : (
        <FellingOrderForm title={title} detail={null} />
      )}
    </MasterDataGuard>
  );
}
