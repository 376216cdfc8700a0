import { LIMITS, type Location } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppText, Button, confirmAction, ContentCard, VStack } from '../../../src/components';
import type { TextKey } from '../../../src/i18n';
import type { OrderDetail } from '../../../src/services/order-detail';
import { PileRow } from '../PileRow';
import { PileEditor } from './PileEditor';
import { PlanComparisonSection } from './PlanComparisonSection';
import { readPileInputs, type ReportForm } from './report-schema';
import { usePileArticles } from './use-pile-articles';
import { useReportValues } from './use-report-values';

interface PilesStepProps {
  form: ReportForm;
  detail: OrderDetail;
  site: Location;
  /** The pile whose fields are shown. The others are one row each. */
  expandedIndex: number | null;
  onExpand: (index: number | null) => void;
}

function getHintKey({ aggregate: { report, feedback } }: OrderDetail): TextKey {
  if (report) return 'harvest.piles.correctionHint';
  const hasFelledTimber = feedback.some(({ quantityDone }) => quantityDone > 0);
  return hasFelledTimber ? 'harvest.piles.feedbackHint' : 'harvest.piles.measureHint';
}

export function PilesStep({ form, detail, site, expandedIndex, onExpand }: PilesStepProps): ReactElement {
  const { t } = useTranslation();
  const { control, getValues } = form;
  const { buildNextPile } = useReportValues(detail, site);
  const { append, remove } = useFieldArray({ control, name: 'lines' });
  const piles = readPileInputs(useWatch({ control, name: 'lines' }));
  const articles = usePileArticles(detail);

  function addPile(): void {
    append(buildNextPile(getValues('lines')), { shouldFocus: false });
    onExpand(piles.length);
  }

  async function removePile(index: number): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: t('harvest.piles.removeTitle', { number: piles[index]?.number }),
      confirmLabel: t('common.button.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onExpand(null);
    remove(index);
  }

  return (
    <>
      <VStack gap="sm">
        <AppText color="textSecondary">{t(getHintKey(detail))}</AppText>
        {piles.map((pile, index) =>
          index === expandedIndex ? (
            <PileEditor
              key={pile.id}
              form={form}
              detail={detail}
              site={site}
              articles={articles}
              pile={pile}
              index={index}
              otherPiles={piles.filter(({ id }) => id !== pile.id)}
              onRemove={() => removePile(index)}
              onCollapse={() => onExpand(null)}
            />
          ) : (
            <ContentCard key={pile.id} isFlush>
              <PileRow pile={pile} articles={articles} site={site} onPress={() => onExpand(index)} />
            </ContentCard>
          ),
        )}
        {piles.length < LIMITS.maxPilesPerReport && (
          <Button variant="outline" icon="add" label={t('harvest.piles.add')} onPress={addPile} />
        )}
      </VStack>
      <PlanComparisonSection detail={detail} piles={piles} />
    </>
  );
}
