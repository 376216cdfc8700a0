import type { Location } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ContentCard, ListRow, Section } from '../../../src/components';
import { useFormValues, useLayoutSize } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import { DocumentPreview } from '../../documents/DocumentPreview';
import { MapSnippet } from '../../map/MapSnippet';
import { useSiteFeatures } from '../../map/use-site-features';
import { PileList } from '../PileRow';
import { PlanComparisonSection } from './PlanComparisonSection';
import { readPileInputs, type ReportForm } from './report-schema';
import { usePileArticles } from './use-pile-articles';

interface ReviewProps {
  form: ReportForm;
  detail: OrderDetail;
}

/** The document that the form's current values make. */
export function ReportDocument({ form: { control }, detail }: ReviewProps): ReactElement {
  const { t } = useTranslation();
  const { lines, note, ...values } = useFormValues(control);
  const { id: orderId, locationId } = detail.aggregate.order;
  return (
    <Section title={t('harvest.form.documentTitle')}>
      <DocumentPreview
        orderId={orderId}
        draft={{ ...values, kind: 'harvestReport', locationId, lines: readPileInputs(lines), remark: note }}
      />
    </Section>
  );
}

/** What the document does not show: where the piles lie, what sending causes, and the deviation from the plan. */
export function ReviewStep({ form, detail, site }: ReviewProps & { site: Location }): ReactElement {
  const { t } = useTranslation();
  const [lines, readyForPickup] = useWatch({ control: form.control, name: ['lines', 'readyForPickup'] });
  const piles = readPileInputs(lines);
  const articles = usePileArticles(detail);
  // On a phone the list would push the document, which names the piles too, further down.
  const isTablet = useLayoutSize() !== 'phone';
  const features = useSiteFeatures(site, piles);
  return (
    <>
      <ContentCard isFlush>
        <MapSnippet features={features} />
        <ListRow
          icon={readyForPickup ? 'material:truck-outline' : 'lock-closed-outline'}
          tone={readyForPickup ? 'green' : 'amber'}
          title={t(readyForPickup ? 'harvest.pickup.ready' : 'harvest.pickup.later')}
          meta={t(readyForPickup ? 'harvest.pickup.readyHint' : 'harvest.pickup.laterHint')}
        />
      </ContentCard>
      <PlanComparisonSection detail={detail} piles={piles} />
      {isTablet && (
        <Section title={t('common.pile.count', { count: piles.length })}>
          <PileList piles={piles} articles={articles} site={site} />
        </Section>
      )}
    </>
  );
}
