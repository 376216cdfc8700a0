import {
  buildAmendChange,
  getOrderFields,
  listChangedFields,
  listEditableFields,
  ORDER_FIELD_NAMES,
  type Change,
  type OrderFieldName,
  type OrderFields,
  type Rejection,
} from '@stammweg/domain';
import { useEffect, useState } from 'react';
import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createSubmitHandler, showToast, useLeaveGuard } from '../../../src/components';
import { useCommands } from '../../../src/hooks/use-commands';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { throwIfRejected } from '../../../src/hooks/use-submit-changes';
import { useFailedItemCommands } from '../../../src/hooks/use-sync';
import { describeErrorCode, useFormatters, useSchemaForm } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { NewLocation } from '../../shared/fields/use-selected-location';
import {
  buildEmptyFormInput,
  buildFormInput,
  fellingFormSchema,
  type FellingForm,
  type FellingFormInput,
} from './felling-form';

interface FellingOrderFormState {
  form: FellingForm;
  editableFields: readonly OrderFieldName[];
  /** The fields that somebody else has changed since the form opened. */
  outdatedFields: OrderFieldName[];
  isDraft: boolean;
  newLocations: NewLocation[];
  addLocation: (location: NewLocation) => void;
  saveOrder: () => Promise<void>;
  sendOrder: () => Promise<void>;
}

/** Shows `rejection` beside its field, if it names one of the form. */
function setRejectionError(setError: FellingForm['setError'], { code, field }: Rejection): void {
  if (!ORDER_FIELD_NAMES.some((name) => name === field?.split('.')[0])) return;
  setError(field as FieldPath<FellingFormInput>, { message: describeErrorCode(code) });
}

/** Returns the order's fields with the user's rejected edits applied, so that they can be corrected. */
function getInitialFields({ aggregate, failedItems }: OrderDetail): OrderFields {
  const rejectedEdits = failedItems.map(({ change }) => (change.kind === 'amendOrder' ? change.fields : {}));
  return Object.assign(getOrderFields(aggregate), ...rejectedEdits);
}

/** The state and commands of the form that edits `detail`, or creates an order if that is null. */
export function useFellingOrderForm(detail: OrderDetail | null): FellingOrderFormState {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const { createId, submitChanges } = useCommands();
  const { discardFailedItem } = useFailedItemCommands();
  // Fixed on opening, so that a change pulled during editing conflicts instead of being overwritten.
  const [base] = useState(detail);
  const [orderId] = useState(() => base?.aggregate.order.id ?? createId());
  const [initialInput] = useState(() =>
    base ? buildFormInput(getInitialFields(base), formatters) : buildEmptyFormInput(createId()),
  );
  const [newLocations, setNewLocations] = useState<NewLocation[]>([]);
  const form = useSchemaForm(fellingFormSchema, initialInput);
  const { formState, handleSubmit, setError, setValue } = form;
  const { allowLeaving } = useLeaveGuard(formState.isDirty);
  const outdatedFields =
    base && detail ? listChangedFields(getOrderFields(base.aggregate), getOrderFields(detail.aggregate)) : [];

  useEffect(() => {
    for (const { rejection } of base?.failedItems ?? []) setRejectionError(setError, rejection);
  }, [base, setError]);

  function buildChanges(fields: OrderFields, isSending: boolean): Change[] {
    const changes: (Change | null)[] = [
      ...newLocations.filter(({ locationId }) => locationId === fields.locationId),
      base
        ? buildAmendChange(base.aggregate, fields)
        : { kind: 'createOrder', orderId, type: 'felling', fields },
      isSending ? { kind: 'sendFellingOrder', orderId } : null,
    ];
    return changes.filter((change) => change !== null);
  }

  /** The saved values include the rejected edits, which would otherwise block the new edit in the outbox. */
  async function discardRejectedEdits(): Promise<void> {
    const rejectedEdits = base?.failedItems.filter(({ change }) => change.kind === 'amendOrder') ?? [];
    for (const { id } of rejectedEdits) await discardFailedItem(id);
  }

  const submitForm = createSubmitHandler(handleSubmit, async ({ isSending, ...fields }) => {
    const rejection = await submitChanges(buildChanges(fields, isSending));
    if (rejection) setRejectionError(setError, rejection);
    throwIfRejected(rejection);
    await discardRejectedEdits();
    // The order's screen confirms a send, and an alert reports a conflict.
    if (!isSending && outdatedFields.length === 0) showToast(t('felling.form.saved'));
    allowLeaving();
    if (base) navigation.goBack();
    else navigation.replace('OrderDetail', { orderId });
  });

  function submitOrder({ isSending }: { isSending: boolean }): Promise<void> {
    setValue('isSending', isSending);
    return submitForm();
  }

  return {
    form,
    editableFields: base ? listEditableFields(base.aggregate.order, user) : ORDER_FIELD_NAMES,
    outdatedFields,
    isDraft: !base || base.aggregate.order.status === 'draft',
    newLocations,
    addLocation: (location) => setNewLocations([location, ...newLocations]),
    saveOrder: () => submitOrder({ isSending: false }),
    sendOrder: () => submitOrder({ isSending: true }),
  };
}
