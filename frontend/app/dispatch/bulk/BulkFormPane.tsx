import { type PlannedWindow } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useController, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ContentCard,
  createSubmitHandler,
  NextStepButton,
  RowGroup,
  Section,
  showToast,
} from '../../../src/components';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useFormatters, useSchemaForm, useToday } from '../../../src/lib';
import { PlannedDateFields } from '../../shared/fields/PlannedDateFields';
import {
  buildTransportTarget,
  createTargetChoice,
  EXCHANGE_RECIPIENT,
} from '../../shared/order/target-choice';
import { getDefaultWindow } from '../../transport/request/pickup-windows';
import { WindowPresetChips } from '../../transport/request/WindowPresetChips';
import { TargetPicker } from '../../transport/target/TargetPicker';
import type { BoardItem } from '../board/board-items';
import { PaneFrame } from '../PaneFrame';
import { calculateTotals } from '../totals';
import { createBulkSchema, type BulkFormValues } from './bulk-form';
import {
  isActionApplicable,
  isDispatchAction,
  isItemUnchanged,
  lacksDestination,
  lacksWindow,
  type BulkAction,
  type BulkResult,
} from './bulk-plan';
import { BULK_ACTION_ICONS } from './BulkActionBar';
import { BulkItemRow } from './BulkItemRow';
import { BulkWarnings } from './BulkWarnings';
import { ClosingLabels } from './ClosingLabels';
import { DestinationFields } from './DestinationFields';
import { useBulkSubmission } from './use-bulk-submission';

const MAX_LISTED_ITEM_COUNT = 10;

interface BulkFormPaneProps {
  action: BulkAction;
  items: readonly BoardItem[];
  onSubmitted: (results: BulkResult[]) => void;
  onClose: () => void;
}

/** Names the problem, because its field may be scrolled out of view. */
function showFirstError({ target, destinationIds, plannedEnd }: FieldErrors<BulkFormValues>): void {
  const message = (target ?? destinationIds ?? plannedEnd)?.message;
  if (typeof message === 'string') showToast(message, 'error');
}

function AffectedItemsSection({ items }: { items: readonly BoardItem[] }): ReactElement {
  const { t } = useTranslation();
  const unlistedCount = items.length - MAX_LISTED_ITEM_COUNT;
  return (
    <Section title={t('dispatch.bulk.affectedItems')}>
      <RowGroup>
        {items.slice(0, MAX_LISTED_ITEM_COUNT).map((item) => (
          <BulkItemRow key={item.id} item={item}>
            {item.queue === 'delivered' && <ClosingLabels order={item.order} />}
          </BulkItemRow>
        ))}
      </RowGroup>
      {unlistedCount > 0 && (
        <AppText variant="caption" align="center">
          {t('dispatch.bulk.moreItems', { count: unlistedCount })}
        </AppText>
      )}
    </Section>
  );
}

export function BulkFormPane({ action, items, onSubmitted, onClose }: BulkFormPaneProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmounts } = useFormatters();
  const user = useCurrentUser();
  const today = useToday();
  const submitItems = useBulkSubmission();

  const applicableItems = items.filter((item) => isActionApplicable(action, item, user));
  const dispatchedItems = isDispatchAction(action) ? applicableItems : [];
  const itemsWithoutDestination = dispatchedItems.filter(lacksDestination);
  const undatedCount = dispatchedItems.filter((item) => lacksWindow(item, today)).length;

  const articleCodes = itemsWithoutDestination.map(({ articleCode }) => articleCode);
  const form = useSchemaForm(createBulkSchema(action, articleCodes, today), {
    ...getDefaultWindow(new Date()),
    target: createTargetChoice(action === 'post' ? EXCHANGE_RECIPIENT : null),
    destinationIds: {},
  });
  const { control, handleSubmit, setValue } = form;
  const { field: targetField, fieldState: targetState } = useController({ control, name: 'target' });
  const [plannedStart, plannedEnd] = useWatch({ control, name: ['plannedStart', 'plannedEnd'] });
  const window = { plannedStart, plannedEnd };
  const { recipient } = targetField.value;
  const affectedItems = applicableItems.filter(
    (item) => !isItemUnchanged(item, { action, window, recipient }, today),
  );

  function selectWindow(preset: PlannedWindow): void {
    setValue('plannedStart', preset.plannedStart);
    setValue('plannedEnd', preset.plannedEnd, { shouldValidate: true });
  }

  const submitForm = createSubmitHandler(
    handleSubmit,
    async ({ target, destinationIds }) => {
      const terms = { action, window, destinationIds, target: buildTransportTarget(target, new Date()) };
      onSubmitted(await submitItems(items, terms));
    },
    showFirstError,
  );

  return (
    <PaneFrame
      title={t(`dispatch.bulk.title.${action}`)}
      subtitle={formatAmounts(calculateTotals(affectedItems))}
      onClose={onClose}
      footer={
        <NextStepButton
          icon={BULK_ACTION_ICONS[action]}
          label={t(`dispatch.bulk.submit.${action}`, { count: affectedItems.length })}
          isDisabled={affectedItems.length === 0}
          onPress={submitForm}
        />
      }
    >
      <BulkWarnings
        action={action}
        items={affectedItems}
        skippedCount={items.length - applicableItems.length}
        unchangedCount={applicableItems.length - affectedItems.length}
        recipient={recipient}
        window={window}
      />
      {action === 'assign' && (
        <Section title={t('common.role.haulier')}>
          <TargetPicker
            value={targetField.value}
            onChange={targetField.onChange}
            excludedRecipient={EXCHANGE_RECIPIENT}
            error={targetState.error?.message}
          />
        </Section>
      )}
      {itemsWithoutDestination.length > 0 && (
        <DestinationFields form={form} items={itemsWithoutDestination} />
      )}
      {(action === 'reschedule' || undatedCount > 0) && (
        <ContentCard>
          <WindowPresetChips {...window} onSelect={selectWindow} />
          <PlannedDateFields
            control={control}
            startName="plannedStart"
            endName="plannedEnd"
            orderType="transport"
          />
          {undatedCount < dispatchedItems.length && (
            <AppText variant="caption">{t('dispatch.bulk.ownWindowKept')}</AppText>
          )}
        </ContentCard>
      )}
      {affectedItems.length > 0 && <AffectedItemsSection items={affectedItems} />}
    </PaneFrame>
  );
}
