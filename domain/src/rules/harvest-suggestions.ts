import { subtractQuantity, sumQuantities, type Amount } from '../lib/quantity';
import type { OrderAggregate } from '../model/order';
import type { Unit } from '../model/primitives';
import { sumLineFeedback } from './progress';

const FIRST_PILE_NUMBER = '001';
/** The last digits of a pile number, as many as a safe integer holds. */
const COUNTER_PATTERN = /\d{1,15}(?=\D*$)/;

export interface ArticleAmount extends Amount {
  articleCode: string;
}

export interface PlanComparison {
  articleCode: string;
  unit: Unit;
  planned: number;
  actual: number;
}

type OrderWork = Pick<OrderAggregate, 'lines' | 'feedback'>;

function isSameArticleAndUnit(first: ArticleAmount, second: ArticleAmount): boolean {
  return first.articleCode === second.articleCode && first.unit === second.unit;
}

function sumMatchingAmounts(amounts: readonly ArticleAmount[], reference: ArticleAmount): number {
  const matchingAmounts = amounts.filter((amount) => isSameArticleAndUnit(amount, reference));
  return sumQuantities(matchingAmounts.map(({ quantity }) => quantity));
}

/** Returns a row per article and unit, the planned ones first. Units are never converted. */
export function comparePilesWithPlan(
  plan: readonly ArticleAmount[],
  piles: readonly ArticleAmount[],
): PlanComparison[] {
  const amounts = [...plan, ...piles];
  return amounts
    .filter((amount, index) => amounts.findIndex((other) => isSameArticleAndUnit(other, amount)) === index)
    .map((amount) => ({
      articleCode: amount.articleCode,
      unit: amount.unit,
      planned: sumMatchingAmounts(plan, amount),
      actual: sumMatchingAmounts(piles, amount),
    }));
}

function incrementPileNumber(pileNumber: string): string {
  if (!COUNTER_PATTERN.test(pileNumber)) return `${pileNumber} 2`;
  return pileNumber.replace(COUNTER_PATTERN, (digits) =>
    String(Number(digits) + 1).padStart(digits.length, '0'),
  );
}

/** Counts on from the last of `usedNumbers`, and keeps its letters and leading zeros: `A-009` gives `A-010`. */
export function suggestPileNumber(usedNumbers: readonly string[]): string {
  const numbers = usedNumbers.map((number) => number.trim()).filter(Boolean);
  let candidate = numbers.at(-1) ?? FIRST_PILE_NUMBER;
  while (numbers.includes(candidate)) candidate = incrementPileNumber(candidate);
  return candidate;
}

function listFeedbackAmounts({ lines, feedback }: OrderWork): ArticleAmount[] {
  return lines.map((line) => ({
    articleCode: line.articleCode,
    unit: line.unit,
    quantity: sumLineFeedback(line, feedback).quantityDone,
  }));
}

/** Returns a pile per line with feedback. Without any, it returns every line with the quantity 0: a plan is no measurement. */
export function suggestInitialPiles(work: OrderWork): ArticleAmount[] {
  const amounts = listFeedbackAmounts(work);
  const felledAmounts = amounts.filter(({ quantity }) => quantity > 0);
  return felledAmounts.length > 0 ? felledAmounts : amounts;
}

/** Returns felled timber that `piles` do not hold yet, else a planned article without a pile, else the last pile's. */
export function suggestNextPile(work: OrderWork, piles: readonly ArticleAmount[]): ArticleAmount | undefined {
  const rows = comparePilesWithPlan(listFeedbackAmounts(work), piles);
  const row = rows.find(({ planned, actual }) => planned > actual) ?? rows.find(({ actual }) => actual === 0);
  if (row) {
    return {
      articleCode: row.articleCode,
      unit: row.unit,
      quantity: subtractQuantity(row.planned, row.actual),
    };
  }
  const lastPile = piles.at(-1);
  return lastPile && { articleCode: lastPile.articleCode, unit: lastPile.unit, quantity: 0 };
}
