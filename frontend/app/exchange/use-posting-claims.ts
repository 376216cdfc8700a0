import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction, showAlert, showToast } from '../../src/components';
import { describeErrorCode, useFormatters } from '../../src/lib';
import type { ExchangeService } from '../../src/services/exchange-service';
import { useAppNavigation } from '../navigation/use-app-navigation';
import type { PostingItem } from './use-posting-list';

interface PostingClaims {
  /** Asks for confirmation, claims the posting at the hub, and opens the job if it was won. */
  claimPosting: (item: PostingItem) => Promise<void>;
  /** Whether the hub answered "Already taken", and the posting has not been posted again since. */
  isTaken: (item: PostingItem) => boolean;
}

export function usePostingClaims(acceptPosting: ExchangeService['acceptPosting']): PostingClaims {
  const { t } = useTranslation();
  const { formatAmount, formatWindow } = useFormatters();
  const navigation = useAppNavigation();
  const [takenIds, setTakenIds] = useState<string[]>([]);

  async function claimPosting(item: PostingItem): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'material:truck-outline',
      title: t('exchange.confirmTitle'),
      message: t('exchange.confirmMessage', {
        amount: formatAmount(item),
        article: item.articleName,
        site: item.siteName,
        window: formatWindow(item.plannedStart, item.plannedEnd),
      }),
      confirmLabel: t('exchange.accept'),
    });
    if (!isConfirmed) return;

    const result = await acceptPosting(item.id);
    if (result.ok) {
      showToast(t('transport.job.done.accept'));
      navigation.navigate('OrderDetail', { orderId: item.id });
    } else if (result.code === 'alreadyTaken') {
      setTakenIds((ids) => [...ids, item.id]);
      await showAlert({
        icon: 'hand-left-outline',
        title: t('common.error.alreadyTaken'),
        message: t('exchange.takenMessage'),
      });
    } else {
      showToast(describeErrorCode(result.code), 'error');
    }
  }

  return { claimPosting, isTaken: (item) => item.isGone && takenIds.includes(item.id) };
}
