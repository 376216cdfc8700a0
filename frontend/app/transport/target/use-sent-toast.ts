import type { TransportTarget } from '@stammweg/domain';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../src/components';
import { useIsOnline } from '../../../src/hooks/use-sync';

/** Confirms a sent request. Offline it says that nobody has received it yet. */
export function useSentToast(): (targetType: TransportTarget['type']) => void {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (targetType) => showToast(t(`transport.request.sent.${isOnline ? targetType : 'queued'}`));
}
