import { UNSPECIFIED_WOOD_CODES } from '../content';
import { groupBy } from '../group-by';
import type { RawLot, RawPile } from './file-schema';

interface SpeciesShare {
  species: string;
  weight: number;
  qualities: Set<string | undefined>;
}

/** Returns the species named outside a pile's products: in its measurement, else on the pile, else on its lot. */
export function listMeasuredShares(pile: RawPile, lot: RawLot | undefined): SpeciesShare[] {
  const measuredWood = Object.values(pile.forest_measured ?? {})
    .flatMap((measurement) =>
      measurement ? [...measurement.estimate, ...measurement.log, ...measurement.sample] : [],
    )
    .flatMap((entry) => (entry?.species ? entry : []));
  if (measuredWood.length > 0) {
    return groupBy(measuredWood, (entry) => entry.species).map((entries) => ({
      species: entries[0].species,
      weight: entries.reduce((sum, entry) => sum + (entry.species_quality ?? entry.weighed_sample ?? 1), 0),
      qualities: new Set(entries.map((entry) => entry.quality_definition?.qual_type)),
    }));
  }
  const lotSpecies = lot?.product_data.flatMap(
    (product) => (product.wood_definition ?? product).species || [],
  );
  const species = new Set(pile.species ? [pile.species] : lotSpecies);
  return [...species].map((code) => ({ species: code, weight: 1, qualities: new Set() }));
}

/**
 * Selects the species of a product that names none: the only one measured in its quality, else the one in the
 * product's position if the counts agree, else the largest share. `isMixed` marks the last two, which are guesses.
 */
export function selectSpecies(
  shares: readonly SpeciesShare[],
  product: { quality: string; index: number; productCount: number },
): { species: string; isMixed: boolean } {
  const [firstMatch, secondMatch] = shares.filter(({ qualities }) => qualities.has(product.quality));
  if (product.productCount > 1 && firstMatch && !secondMatch)
    return { species: firstMatch.species, isMixed: false };

  const [largestShare] = [...shares].sort((a, b) => b.weight - a.weight);
  const share = shares.length === product.productCount ? shares[product.index] : largestShare;
  return { species: share?.species ?? UNSPECIFIED_WOOD_CODES.species, isMixed: shares.length > 1 };
}
