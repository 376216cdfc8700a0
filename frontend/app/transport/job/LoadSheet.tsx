import {
  buildNoteNumber,
  calculateOutstandingQuantity,
  createTextSchema,
  hasFractionalPieces,
  isLoadImplausible,
  LIMITS,
  noteTextSchema,
  quantitySchema,
  suggestLoadQuantity,
  unitSchema,
  type Load,
  type OrderAggregate,
} from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  AdaptiveSheet,
  confirmAction,
  NextStepButton,
  showToast,
  StepperField,
  SwitchRow,
  TextField,
} from '../../../src/components';
import { useCommands } from '../../../src/hooks/use-commands';
import { useReadEventPosition } from '../../../src/hooks/use-device-position';
import { useCurrentUser } from '../../../src/hooks/use-session';
import { useSettings, useUpdateSettings } from '../../../src/hooks/use-settings';
import { useSubmitChanges } from '../../../src/hooks/use-submit-changes';
import type { TextKey } from '../../../src/i18n';
import { createDecimalSchema, readQuantityText, useFormatters, useSchemaForm } from '../../../src/lib';

const loadFormSchema = z
  .object({
    quantity: createDecimalSchema(quantitySchema),
    unit: unitSchema,
    plate: createTextSchema(LIMITS.maxPlateLength).min(1).toUpperCase(),
    /** Null until the driver decides. Until then a load is the last if it covers the rest of the order. */
    isLast: z.boolean().nullable(),
    note: noteTextSchema,
  })
  .refine((load) => !hasFractionalPieces(load), {
    path: ['quantity'],
    message: 'common.error.fractionalPieces' satisfies TextKey,
  });

interface LoadSheetProps {
  aggregate: OrderAggregate;
  /** The load to correct. Without it the sheet records a new one. */
  load?: Load;
  onClose: () => void;
}

/** Mounted only while open, so that it always starts from the current suggestion. */
export function LoadSheet({ aggregate, load, onClose }: LoadSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDecimalInput } = useFormatters();
  const user = useCurrentUser();
  const { rememberedPlate } = useSettings();
  const updateSettings = useUpdateSettings();
  const submitChanges = useSubmitChanges();
  const readEventPosition = useReadEventPosition();
  const [newLoadId] = useState(useCommands().createId);
  const { order } = aggregate;
  const previousLoad = aggregate.loads.filter(({ userId }) => userId === user.id).at(-1);
  const { unit } = load ?? order;
  const otherLoads = aggregate.loads.filter(({ id }) => id !== load?.id);
  const outstanding = calculateOutstandingQuantity({ order, loads: otherLoads });
  const isJobDelivered = order.status === 'delivered';
  // A load that became the last through a mistyped quantity stops being the last when that is corrected.
  const isLastByMistake = !isJobDelivered && load?.isLast && isLoadImplausible(load, outstanding);
  const { control, formState, handleSubmit, setValue } = useSchemaForm(loadFormSchema, {
    quantity: formatDecimalInput(load?.quantity ?? suggestLoadQuantity(aggregate, user.id)),
    unit,
    plate: load?.plate ?? (rememberedPlate || (previousLoad?.plate ?? '')),
    isLast: load && !isLastByMistake ? load.isLast : null,
    note: '',
  });
  const [quantityText, chosenIsLast] = useWatch({ control, name: ['quantity', 'isLast'] });
  const isLast = chosenIsLast ?? readQuantityText(quantityText) >= outstanding;

  function confirmQuantity(quantity: number): Promise<boolean> {
    return confirmAction({
      icon: 'alert-circle-outline',
      title: t('transport.load.implausibleTitle', { amount: formatAmount({ quantity, unit }) }),
      message: t('transport.load.implausibleMessage'),
      confirmLabel: t('transport.load.save'),
      cancelLabel: t('common.form.keepEditing'),
    });
  }

  const submitForm = handleSubmit(async ({ quantity, plate, note }) => {
    const needsConfirmation =
      quantity !== load?.quantity && isLoadImplausible({ quantity, unit }, outstanding);
    if (needsConfirmation && !(await confirmQuantity(quantity))) return;
    const fields = { orderId: order.id, quantity, plate, isLast };
    if (load) {
      await submitChanges([{ kind: 'correctLoad', ...fields, loadId: load.id }]);
    } else {
      const noteNumber = buildNoteNumber(order, newLoadId);
      const terms = { unit, locationId: order.locationId, articleCode: order.articleCode };
      const position = await readEventPosition();
      await submitChanges([
        { kind: 'recordLoad', ...fields, ...terms, loadId: newLoadId, noteNumber, note, position },
      ]);
    }
    if (!load || load.userId === user.id) updateSettings({ rememberedPlate: plate });
    showToast(t('transport.load.saved'));
    onClose();
  });

  return (
    <AdaptiveSheet
      isOpen
      title={
        load
          ? t('transport.load.correctTitle')
          : t('transport.load.name', { number: aggregate.loads.length + 1 })
      }
      subtitle={
        load?.noteNumber ??
        t('transport.load.outstanding', { amount: formatAmount({ quantity: outstanding, unit }) })
      }
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={<NextStepButton icon="checkmark" label={t('transport.load.save')} onPress={submitForm} />}
    >
      <StepperField
        control={control}
        name="quantity"
        label={t('transport.load.quantity', { unit: t(`common.unit.${unit}`) })}
        unit={unit}
        maximum={LIMITS.maxQuantity}
      />
      <TextField
        control={control}
        name="plate"
        label={t('transport.load.plate')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {!isJobDelivered && (
        <SwitchRow
          isFlush
          label={t('transport.load.last')}
          description={t('transport.load.lastDescription')}
          isChecked={isLast}
          onChange={(isChecked) => setValue('isLast', isChecked, { shouldDirty: true })}
        />
      )}
      {!load && <TextField control={control} name="note" label={t('common.term.note')} isOptional />}
    </AdaptiveSheet>
  );
}
