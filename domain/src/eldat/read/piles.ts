import { UNSPECIFIED_WOOD_CODES, type DocumentItem } from '../content';
import { selectAmount, type SelectedAmount } from './amounts';
import { readPosition } from './coordinates';
import type { RawLot, RawPile, RawProduct } from './file-schema';
import { parseRemark } from '../remarks';
import { groupBy } from '../group-by';
import { listMeasuredShares, selectSpecies } from './species';

/** Something in a file that was read by a rule of thumb, and that the user should check. */
export type ReadNotice = 'mixedSpecies' | 'cubicMetres' | 'offer';

/** A product with its definition in one place, whichever layout it has. */
interface ProductRow extends RawProduct {
  selectedAmount: SelectedAmount;
  mainQuality: string;
}

/** 1.0.3 divided the code `bk` of 1.0.2 in two. */
const RENAMED_QUALITIES = new Map([['bk', 'bk1']]);
const SINGLE_LOG_AGGREGATION = 'ein';

function selectMainQuality(qualities: RawProduct['quality']): string {
  const [main] = qualities
    .map((entry) => (typeof entry === 'string' ? { qual_type: entry, qual_rat: 100 } : entry))
    .sort((a, b) => (b.qual_rat ?? 0) - (a.qual_rat ?? 0));
  const code = main?.qual_type || UNSPECIFIED_WOOD_CODES.quality;
  return RENAMED_QUALITIES.get(code) ?? code;
}

function toProductRow(product: RawProduct): ProductRow {
  const definition = product.wood_definition ?? product;
  return {
    ...product,
    ...definition,
    species: definition.species || product.species,
    selectedAmount: selectAmount(definition.amount),
    mainQuality: selectMainQuality([...definition.quality, ...product.quality]),
  };
}

function findWoodId(woodIds: RawPile['wood_id'], type: string): string | undefined {
  return woodIds.find((woodId) => woodId.wood_id_type === type && woodId.wood_id_no)?.wood_id_no;
}

function findLotNumber(woodIds: RawPile['wood_id']): string | null {
  const bookAndLot = [findWoodId(woodIds, 'hab'), findWoodId(woodIds, 'los')].filter(Boolean).join('/');
  return findWoodId(woodIds, 'hal') ?? (bookAndLot || findWoodId(woodIds, 'vlo')) ?? null;
}

function findPileNumber(woodIds: RawPile['wood_id']): string | null {
  return findWoodId(woodIds, 'pol') ?? findWoodId(woodIds, 'poa') ?? findWoodId(woodIds, 'pog') ?? null;
}

/** Keeps the sender's precision, which may be finer than ours, and drops only floating-point noise. */
function sumRows(rows: readonly ProductRow[]): number {
  return Number(rows.reduce((sum, row) => sum + row.selectedAmount.quantity, 0).toFixed(6));
}

/** 1.0.2 may list the same timber at several levels, such as per pile and again per log. One level counts. */
function dropRepeatedLevels(rows: readonly ProductRow[]): ProductRow[] {
  const levels = groupBy(rows, (row) => row.aggregation_type);
  const mainLevel =
    levels.find(([row]) => row.aggregation_type === 'pol') ??
    levels.find(([row]) => ![SINGLE_LOG_AGGREGATION, 'los'].includes(row.aggregation_type)) ??
    levels.find(([row]) => row.aggregation_type === SINGLE_LOG_AGGREGATION) ??
    rows;
  const mainAssortments = new Set(mainLevel.map((row) => `${row.species}/${row.grade}`));
  const otherTimber = levels
    .filter((level) => Math.abs(sumRows(level) - sumRows(mainLevel)) > 0.05)
    .flat()
    .filter((row) => row.aggregation_type !== 'los' && !mainAssortments.has(`${row.species}/${row.grade}`));
  return [...mainLevel, ...otherTimber];
}

/** Joins the rows of one article: pieces beside a volume are a second measure, and rows of one length add up. */
function mergeArticleRows(rows: readonly ProductRow[]): ProductRow[] {
  const measuredRows = rows.filter((row) => row.selectedAmount.unit !== 'pcs');
  const getPartKey = ({ selectedAmount, aggregation_type, mean_length }: ProductRow): string =>
    `${selectedAmount.code}/${aggregation_type === SINGLE_LOG_AGGREGATION ? '' : mean_length}`;
  return groupBy(measuredRows.length > 0 ? measuredRows : rows, getPartKey).map((parts) => ({
    ...parts[0],
    selectedAmount: { ...parts[0].selectedAmount, quantity: sumRows(parts) },
  }));
}

function getArticleKey({ wood_id, species, grade, use, mainQuality, coordinate }: ProductRow): string {
  const ids = [findLotNumber(wood_id), findPileNumber(wood_id), findWoodId(wood_id, 'art')];
  return JSON.stringify([ids, species, grade, use, mainQuality, coordinate]);
}

function listArticleRows(pile: RawPile, lot: RawLot | undefined, notices: Set<ReadNotice>): ProductRow[] {
  const shares = listMeasuredShares(pile, lot);
  const rows = pile.product_data.map(toProductRow).map((row, index, { length: productCount }) => {
    if (row.species && row.species !== UNSPECIFIED_WOOD_CODES.species) return row;
    const { species, isMixed } = selectSpecies(shares, { quality: row.mainQuality, index, productCount });
    if (isMixed) notices.add('mixedSpecies');
    return { ...row, species };
  });
  return groupBy(dropRepeatedLevels(rows), getArticleKey).flatMap(mergeArticleRows);
}

function readItem(row: ProductRow, pile: RawPile, lot: RawLot | undefined): DocumentItem {
  // The most specific number wins.
  const woodIds = [...row.wood_id, ...pile.wood_id, ...(lot?.wood_id ?? [])];
  const { tags, text } = parseRemark(row.all_wood_text || pile.all_wood_text || pile.pile_text, [
    'articleName',
  ]);
  const { code, quantity, unit, tonneBasis } = row.selectedAmount;
  return {
    lotNumber: findLotNumber(woodIds),
    pileNumber: findPileNumber(woodIds),
    articleCode: findWoodId(woodIds, 'art') ?? null,
    articleName: tags.articleName ?? null,
    species: row.species,
    grade: row.grade || UNSPECIFIED_WOOD_CODES.grade,
    use: row.use || UNSPECIFIED_WOOD_CODES.use,
    quality: row.mainQuality,
    quantity,
    // A cubic metre of chips is a loose one.
    unit: code === 'cbm' && row.grade === 'hs' ? 'srm' : unit,
    tonneBasis,
    position: readPosition(row.coordinate) ?? readPosition(pile.coordinate),
    remark: text,
  };
}

/** Returns one item per article on each pile, and adds to `notices`. */
export function readPiles(piles: readonly RawPile[], notices: Set<ReadNotice>, lot?: RawLot): DocumentItem[] {
  const pileRows = piles.flatMap((pile) => listArticleRows(pile, lot, notices).map((row) => ({ row, pile })));
  if (pileRows.some(({ row }) => row.selectedAmount.code === 'cbm')) notices.add('cubicMetres');
  return pileRows.map(({ row, pile }) => readItem(row, pile, lot));
}
