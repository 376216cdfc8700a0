import {
  suggestInitialPiles,
  suggestNextPile,
  suggestPileNumber,
  type ArticleAmount,
  type LatLng,
  type ReportInput,
} from '@stammweg/domain';
import { useCommands } from '../../../src/hooks/use-commands';
import { toPlainDate, useFormatters } from '../../../src/lib';
import type { OrderDetail } from '../../../src/services/order-detail';
import { readPileInputs, type PileFormInput, type ReportFormInput } from './report-schema';

interface ReportValueBuilders {
  buildNewReport: () => ReportFormInput;
  buildExistingReport: (report: ReportInput, eudrReference?: string | null) => ReportFormInput;
  buildNextPile: (piles: readonly PileFormInput[]) => PileFormInput;
}

/** Builds the values that the report form starts with. A new pile lies at `site`. */
export function useReportValues({ aggregate }: OrderDetail, site: LatLng): ReportValueBuilders {
  const { createId, getCurrentTime } = useCommands();
  const { formatDecimalInput } = useFormatters();
  const { order } = aggregate;

  function buildPile(
    { articleCode, quantity, unit }: ArticleAmount,
    earlierPiles: readonly PileFormInput[],
  ): PileFormInput {
    return {
      id: createId(),
      number: suggestPileNumber(earlierPiles.map(({ number }) => number)),
      articleCode,
      quantity: quantity > 0 ? formatDecimalInput(quantity) : '',
      unit,
      lat: site.lat,
      lng: site.lng,
    };
  }

  function buildNextPile(piles: readonly PileFormInput[]): PileFormInput {
    return buildPile(suggestNextPile(aggregate, readPileInputs(piles)) ?? { ...order, quantity: 0 }, piles);
  }

  function buildNewReport(): ReportFormInput {
    const lines: PileFormInput[] = [];
    for (const amount of suggestInitialPiles(aggregate)) lines.push(buildPile(amount, lines));
    const completedOn = toPlainDate(getCurrentTime());
    return { lines, completedOn, readyForPickup: true, note: '', eudrReference: order.eudrReference ?? '' };
  }

  function buildExistingReport(report: ReportInput, eudrReference = order.eudrReference): ReportFormInput {
    const { completedOn, readyForPickup, note } = report;
    const lines = report.lines.map(({ id, number, articleCode, quantity, unit, lat, lng }) => {
      return { id, number, articleCode, quantity: formatDecimalInput(quantity), unit, lat, lng };
    });
    return { lines, completedOn, readyForPickup, note, eudrReference: eudrReference ?? '' };
  }

  return { buildNewReport, buildExistingReport, buildNextPile };
}
