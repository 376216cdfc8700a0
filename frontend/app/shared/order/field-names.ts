import { ORDER_FIELD_NAMES } from '@stammweg/domain';
import type { TFunction } from 'i18next';

/** Lists the labels of the order fields among `names`, each once. */
export function formatFieldNames(t: TFunction, names: readonly string[]): string {
  return ORDER_FIELD_NAMES.filter((name) => names.includes(name))
    .map((name) => t(`common.orderField.${name}`))
    .join(', ');
}
