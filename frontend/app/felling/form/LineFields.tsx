import { LIMITS, type Article } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ColumnGrid,
  ContentCard,
  QuantityField,
  Section,
  UnitField,
  useErrorRevalidation,
} from '../../../src/components';
import { useCommands } from '../../../src/hooks/use-commands';
import { ArticleField } from '../../shared/fields/ArticleField';
import { buildEmptyLine, type FellingForm } from './felling-form';

interface LineFieldsProps {
  form: FellingForm;
  articles: readonly Article[];
}

interface LineCardProps extends LineFieldsProps {
  index: number;
  /** Omitted for the only line. */
  onRemove?: () => void;
}

function LineCard({ form: { control }, articles, index, onRemove }: LineCardProps): ReactElement {
  const { t } = useTranslation();
  const [articleCode, unit] = useWatch({
    control,
    name: [`lines.${index}.articleCode`, `lines.${index}.unit`],
  });
  const selectedArticle = articles.find(({ code }) => code === articleCode);
  useErrorRevalidation({ control, name: `lines.${index}.quantity` }, unit);

  return (
    <ContentCard testID="order-line">
      <ArticleField
        control={control}
        name={`lines.${index}.articleCode`}
        quantityName={`lines.${index}.quantity`}
        unitName={`lines.${index}.unit`}
        articles={articles}
      />
      <ColumnGrid minColumnWidth={150} maxColumns={selectedArticle ? 2 : 1}>
        <QuantityField
          control={control}
          name={`lines.${index}.quantity`}
          label={t('felling.form.quantity')}
          unit={selectedArticle && unit}
        />
        {selectedArticle && (
          <UnitField control={control} name={`lines.${index}.unit`} units={selectedArticle.allowedUnits} />
        )}
      </ColumnGrid>
      {onRemove && (
        <Button
          variant="ghost"
          icon="trash-outline"
          label={t('felling.form.removeLine', { number: index + 1 })}
          onPress={onRemove}
        />
      )}
    </ContentCard>
  );
}

export function LineFields({ form, articles }: LineFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { createId } = useCommands();
  const { fields: lines, append, remove } = useFieldArray({ control: form.control, name: 'lines' });
  return (
    <Section title={t('felling.lines.title')}>
      {lines.map((line, index) => (
        <LineCard
          key={line.id}
          form={form}
          articles={articles}
          index={index}
          onRemove={lines.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {lines.length < LIMITS.maxOrderLines && (
        <Button
          variant="ghost"
          icon="add"
          label={t('felling.form.addLine')}
          onPress={() => append(buildEmptyLine(createId()), { shouldFocus: false })}
        />
      )}
    </Section>
  );
}
