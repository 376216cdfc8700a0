import type { ImportEntry, PartnerMatch } from '@stammweg/domain/eldat';
import { useHauliers } from '../../../src/hooks/use-master-data';
import { createTargetChoice } from '../../shared/order/target-choice';
import { useDraftTargets } from '../../shared/order/use-draft-targets';

/** Returns a function that stores the file's haulier as the recipient of its new drafts, if exactly one haulier matches. */
export function useHaulierPreselection(): (
  partners: readonly PartnerMatch[],
  entries: readonly ImportEntry[],
) => void {
  const { data: hauliers = [] } = useHauliers();
  const { saveDraftTargets } = useDraftTargets();

  return (partners, entries) => {
    const organisation = partners.find(({ role }) => role === 'haulier')?.organisation;
    const [haulier, ...otherHauliers] = hauliers.filter(({ orgId }) => orgId === organisation?.id);
    if (!haulier || otherHauliers.length > 0) return;
    const choice = createTargetChoice(haulier.id);
    const newEntries = entries.filter(({ outcome }) => outcome === 'create');
    saveDraftTargets(newEntries.map(({ orderId }) => ({ orderId, choice })));
  };
}
