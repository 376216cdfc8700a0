import type { Article, Unit } from '@stammweg/domain';
import { useState, type ReactElement } from 'react';
import { useController, useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectInput, useInputController } from '../../../src/components';
import { joinMetaParts } from '../../../src/lib';
import { UnitChoiceSheet } from './UnitChoiceSheet';

interface ArticleFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  quantityName: FieldPath<Values>;
  unitName: FieldPath<Values>;
  articles: readonly Article[];
  isDisabled?: boolean;
}

/**
 * Picks an article. If that does not allow the current unit, an empty quantity gets its first unit.
 * For an entered quantity the user chooses one, because the number would otherwise change its meaning.
 */
export function ArticleField<Values extends FieldValues, Output>({
  control,
  name,
  quantityName,
  unitName,
  articles,
  isDisabled,
}: ArticleFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { ref, value, onChange, error } = useInputController({ control, name });
  const { field: unitField } = useController({ control, name: unitName });
  const quantityText: string = useWatch({ control, name: quantityName }).trim();
  const [pendingArticle, setPendingArticle] = useState<Article | null>(null);

  function applyArticle({ code }: Article, unit: Unit): void {
    setPendingArticle(null);
    onChange(code);
    unitField.onChange(unit);
  }

  function selectArticle(article: Article | undefined): void {
    if (!article) return;
    const [defaultUnit] = article.allowedUnits;
    if (article.allowedUnits.includes(unitField.value)) onChange(article.code);
    else if (quantityText === '' && defaultUnit) applyArticle(article, defaultUnit);
    else setPendingArticle(article);
  }

  return (
    <>
      <SelectInput
        ref={ref}
        label={t('common.term.article')}
        error={error}
        options={articles.map((article) => ({
          value: article.code,
          label: article.name,
          description: joinMetaParts([article.woodType, article.code]),
        }))}
        value={value}
        onChange={(articleCode) => selectArticle(articles.find(({ code }) => code === articleCode))}
        isDisabled={isDisabled}
      />
      {pendingArticle && (
        <UnitChoiceSheet
          article={pendingArticle}
          quantityText={quantityText}
          currentUnit={unitField.value}
          onSelect={(unit) => applyArticle(pendingArticle, unit)}
          onClose={() => setPendingArticle(null)}
        />
      )}
    </>
  );
}
