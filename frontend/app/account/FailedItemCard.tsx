import { LIMITS, type ChangeKind } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  ButtonRow,
  confirmAction,
  ContentCard,
  showToast,
  VStack,
} from '../../src/components';
import { useFailedItemCommands } from '../../src/hooks/use-sync';
import { getErrorTextKey, joinMetaParts, useFormatters } from '../../src/lib';
import type { FailedItem } from '../../src/services/failed-items';
import { ChangeDetails } from './ChangeDetails';
import { findSourceProblem } from './source-problem';

/** Discarding one of these also discards the later changes to the records that it creates. */
const CREATING_CHANGE_KINDS: readonly ChangeKind[] = ['createOrder', 'createLocation', 'splitOrder'];

interface FailedItemCardProps {
  item: FailedItem;
  /** Omitted where the card is shown on its order. */
  onOpenOrder?: (orderId: string) => void;
  /** Opens the form in which the user can correct the change. */
  onCorrect?: () => void;
  onDiscarded?: () => void;
}

export function FailedItemCard({
  item,
  onOpenOrder,
  onCorrect,
  onDiscarded,
}: FailedItemCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { retryFailedItem, discardFailedItem } = useFailedItemCommands();
  const { change, orderId } = item;
  const sourceProblem = findSourceProblem(item);
  const exceedsPhotoLimit = item.rejection.code === 'tooManyPhotos';
  const isUnreadablePhoto = change.kind === 'addPhoto' && item.rejection.code === 'invalidInput';
  const reasons = [
    t(isUnreadablePhoto ? 'media.unreadable' : getErrorTextKey(item.rejection.code)),
    ...item.pileAlterations.map(({ kind, number }) => t(`account.failedItems.pile.${kind}`, { number })),
  ];

  async function retryItem(): Promise<void> {
    await retryFailedItem(item.id);
    showToast(t('account.failedItems.retried'), 'info');
  }

  async function confirmDiscardItem(): Promise<void> {
    const isCreation = CREATING_CHANGE_KINDS.includes(change.kind);
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: t('account.failedItems.discardTitle'),
      message: t(
        isCreation ? 'account.failedItems.discardCreationMessage' : 'account.failedItems.discardMessage',
      ),
      confirmLabel: t('common.button.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await discardFailedItem(item.id);
    showToast(t('account.failedItems.discarded'), 'info');
    onDiscarded?.();
  }

  return (
    <ContentCard testID="failed-item">
      <VStack gap="none">
        <AppText role="heading" variant="subheading">
          {t(`account.change.${change.kind}`)}
        </AppText>
        <AppText variant="caption">
          {joinMetaParts([item.orderNumber, item.locationName, formatInstant(item.createdAt)])}
        </AppText>
      </VStack>
      <Banner tone="red" message={reasons.join('\n')} />
      {sourceProblem && <AppText>{t(`account.failedItems.sourceAdvice.${sourceProblem}`)}</AppText>}
      {exceedsPhotoLimit && <AppText>{t('media.limitAdvice', { limit: LIMITS.maxPhotosPerOrder })}</AppText>}
      <ChangeDetails change={change} />
      <ButtonRow>
        <Button variant="dangerOutline" label={t('common.button.discard')} onPress={confirmDiscardItem} />
        {onOpenOrder && orderId !== null && (
          <Button
            variant="outline"
            label={t('common.button.openOrder')}
            onPress={() => onOpenOrder(orderId)}
          />
        )}
        <Button
          variant={onCorrect || exceedsPhotoLimit || sourceProblem === 'unavailable' ? 'outline' : 'filled'}
          label={t('common.button.retry')}
          onPress={retryItem}
        />
        {onCorrect && <Button label={t('orders.action.correct')} onPress={onCorrect} />}
      </ButtonRow>
    </ContentCard>
  );
}
