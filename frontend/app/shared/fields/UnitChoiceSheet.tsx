import type { Article, Unit } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdaptiveSheet, AppText, Button, VStack } from '../../../src/components';
import { joinMetaParts } from '../../../src/lib';

interface UnitChoiceSheetProps {
  /** An article that does not allow `currentUnit`. */
  article: Article;
  quantityText: string;
  currentUnit: Unit;
  onSelect: (unit: Unit) => void;
  onClose: () => void;
}

export function UnitChoiceSheet({
  article,
  quantityText,
  currentUnit,
  onSelect,
  onClose,
}: UnitChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AdaptiveSheet isOpen title={t('common.form.chooseUnitTitle')} onClose={onClose}>
      <AppText color="textSecondary">
        {t('common.form.chooseUnitMessage', { article: article.name, unit: t(`common.unit.${currentUnit}`) })}
      </AppText>
      <VStack gap="sm">
        {article.allowedUnits.map((unit) => (
          <Button
            key={unit}
            variant="outline"
            label={joinMetaParts([
              `${quantityText} ${t(`common.unit.${unit}`)}`,
              t(`common.unitName.${unit}`),
            ])}
            hasInitialCooldown
            onPress={() => onSelect(unit)}
          />
        ))}
      </VStack>
    </AdaptiveSheet>
  );
}
