import type { Course, Posting } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants';
import { AppText, Button, HStack, Icon, ToneChip, VStack } from '../../src/components';
import { useFormatters } from '../../src/lib';
import { KeyFigure, OfferCard } from '../shared/map-list/OfferCard';
import type { PostingItem } from './use-posting-list';

function FactLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <HStack>
      <Icon name={icon} size={16} />
      <AppText color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </HStack>
  );
}

export function PostingSummary({
  posting,
  articleName,
}: {
  posting: Posting;
  articleName: string;
}): ReactElement {
  const { formatWindow } = useFormatters();
  const { name, forestDistrict } = posting.location;
  return (
    <VStack gap="xs">
      <VStack gap="none">
        <AppText variant="subheading">{name}</AppText>
        {forestDistrict ? <AppText variant="caption">{forestDistrict}</AppText> : null}
      </VStack>
      <FactLine icon="layers-outline" text={articleName} />
      <FactLine icon="calendar-outline" text={formatWindow(posting.plannedStart, posting.plannedEnd)} />
    </VStack>
  );
}

export function PostingAmount({
  posting,
  course,
}: {
  posting: Posting;
  course: Course | null;
}): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDistance } = useFormatters();
  const caption = course
    ? t('exchange.distanceAway', { distance: formatDistance(course.distanceMeters) })
    : '';
  return <KeyFigure figure={formatAmount(posting)} caption={caption} />;
}

interface PostingCardProps {
  item: PostingItem;
  isSelected: boolean;
  isTaken: boolean;
  canAccept: boolean;
  onPress: () => void;
  onAccept: () => Promise<void>;
}

export function PostingCard({
  item,
  isSelected,
  isTaken,
  canAccept,
  onPress,
  onAccept,
}: PostingCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const action = isTaken ? (
    <ToneChip icon="hand-left-outline" label={t('common.error.alreadyTaken')} />
  ) : (
    <Button
      // The list recycles cards, and a pending button must not carry over to another posting.
      key={item.id}
      label={t('exchange.accept')}
      accessibilityLabel={t('exchange.acceptLabel', { amount: formatAmount(item), site: item.siteName })}
      isDisabled={!canAccept}
      onPress={onAccept}
      style={styles.acceptButton}
    />
  );
  return (
    <OfferCard
      testID="posting-card"
      isSelected={isSelected}
      onPress={onPress}
      footer={
        <>
          <PostingAmount posting={item} course={item.course} />
          {action}
        </>
      }
    >
      <PostingSummary posting={item} articleName={item.articleName} />
    </OfferCard>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  acceptButton: { minWidth: 112 },
});
