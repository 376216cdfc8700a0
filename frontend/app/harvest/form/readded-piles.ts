import type { LatLng, PileInput } from '@stammweg/domain';

/**
 * Gives a new pile the id of a removed pile of `storedPiles` with the same number and article.
 * Transports refer to their pile by id, so the hub would otherwise see a removal.
 */
export function restoreReaddedPiles(
  piles: readonly PileInput[],
  storedPiles: readonly PileInput[],
  site: LatLng,
): PileInput[] {
  const removedPiles = storedPiles.filter((storedPile) => !piles.some(({ id }) => id === storedPile.id));
  return piles.map((pile) => {
    if (storedPiles.some(({ id }) => id === pile.id)) return pile;
    const removedPile = removedPiles.find(
      ({ number, articleCode }) => number === pile.number && articleCode === pile.articleCode,
    );
    if (!removedPile) return pile;
    const hasDefaultPosition = pile.lat === site.lat && pile.lng === site.lng;
    const { lat, lng } = hasDefaultPosition ? removedPile : pile;
    return { ...pile, id: removedPile.id, lat, lng };
  });
}
