import type { Article } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../src/components';
import { joinMetaParts } from '../../../src/lib';

interface ArticleFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  unitName: FieldPath<Values>;
  articles: readonly Article[];
  isDisabled?: boolean;
}

/** Picks an article. If that does not allow the unit in `unitName`, its first allowed unit replaces it. */
export function ArticleField<Values extends FieldValues, Output>({
  unitName,
  articles,
  ...fieldProps
}: ArticleFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field: unitField } = useController({ control: fieldProps.control, name: unitName });

  function adjustUnit(articleCode: string): void {
    const allowedUnits = articles.find(({ code }) => code === articleCode)?.allowedUnits ?? [];
    const [defaultUnit] = allowedUnits;
    if (defaultUnit && !allowedUnits.includes(unitField.value)) unitField.onChange(defaultUnit);
  }

  return (
    <SelectField
      {...fieldProps}
      label={t('common.term.article')}
      options={articles.map(({ code, name, woodType }) => ({
        value: code,
        label: name,
        description: joinMetaParts([woodType, code]),
      }))}
      onValueChange={adjustUnit}
    />
  );
}
