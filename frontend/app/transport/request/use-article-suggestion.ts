import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTransportSuggestion } from '../../../src/hooks/use-orders';
import type { RequestFormValues } from './request-schema';

/** Presets the destination and haulier last used for the form's article, where none is set yet. */
export function useArticleSuggestion(isEnabled: boolean): void {
  const { control, getValues, setValue } = useFormContext<RequestFormValues>();
  const { data: suggestion } = useTransportSuggestion(useWatch({ control, name: 'articleCode' }));
  useEffect(() => {
    if (!isEnabled || !suggestion) return;
    const { destinationId, target } = getValues();
    if (destinationId === null) setValue('destinationId', suggestion.destinationId);
    if (target.recipient === null) setValue('target', { ...target, recipient: suggestion.haulierId });
  }, [isEnabled, suggestion, getValues, setValue]);
}
