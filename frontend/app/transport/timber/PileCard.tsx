import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, HStack, ProgressBar, ToneChip, VStack } from '../../../src/components';
import type { ReadyPile } from '../../../src/db/pile-rows';
import { joinMetaParts, useFormatters, useToday } from '../../../src/lib';
import { KeyFigure, OfferCard } from '../../shared/map-list/OfferCard';
import { formatRoadsideAge, getRoadsideAge } from './roadside-age';

interface PileProps {
  readyPile: ReadyPile;
}

export function RoadsideAgeChip({ readyPile }: PileProps): ReactElement {
  const { t } = useTranslation();
  const { dayCount, isLongStorage } = getRoadsideAge(readyPile, useToday());
  const label = formatRoadsideAge(t, dayCount);
  return <ToneChip icon="time-outline" tone={isLongStorage ? 'amber' : 'grey'} label={label} />;
}

function PileHeading({ readyPile }: PileProps): ReactElement {
  const { t } = useTranslation();
  const { pile, locationName, articleName } = readyPile;
  return (
    <HStack align="flex-start">
      <VStack gap="none" isFlexible>
        <AppText variant="subheading">{locationName}</AppText>
        <AppText variant="caption">
          {joinMetaParts([t('common.pile.name', { number: pile.number }), articleName])}
        </AppText>
      </VStack>
      <RoadsideAgeChip readyPile={readyPile} />
    </HStack>
  );
}

/** The bar and the figures that, with what remains, add up to the reported quantity. */
export function PileProgress({ readyPile: { balance } }: PileProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const figureNames = (['reported', 'requested', 'hauled', 'writtenOff'] as const).filter(
    (name) => name !== 'writtenOff' || balance.writtenOff > 0,
  );
  return (
    <VStack gap="sm">
      <ProgressBar
        label={t('transport.pile.hauled')}
        fraction={balance.hauled / balance.reported}
        secondaryFraction={(balance.hauled + balance.requested) / balance.reported}
      />
      <HStack isWrapping justify="space-between">
        {figureNames.map((name) => (
          <VStack key={name} gap="none" testID={`pile-${name}`}>
            <AppText variant="caption">{t(`transport.pile.${name}`)}</AppText>
            <AppText variant="strong" isTabular>
              {formatNumber(balance[name])}
            </AppText>
          </VStack>
        ))}
      </HStack>
    </VStack>
  );
}

export function PileRemainder({ readyPile: { pile, balance } }: PileProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  return (
    <KeyFigure
      figure={formatAmount({ quantity: Math.abs(balance.remaining), unit: pile.unit })}
      caption={t(balance.remaining < 0 ? 'transport.pile.overdrawn' : 'transport.pile.remaining')}
    />
  );
}

interface PileCardProps extends PileProps {
  isSelected?: boolean;
  onPress: () => void;
  onRequest: () => void;
}

export function PileCard({ readyPile, isSelected, onPress, onRequest }: PileCardProps): ReactElement {
  const { t } = useTranslation();
  const { pile, balance, locationName } = readyPile;
  return (
    <OfferCard
      testID="pile-card"
      isSelected={isSelected}
      onPress={onPress}
      footer={
        <>
          <PileRemainder readyPile={readyPile} />
          <Button
            variant={balance.remaining > 0 ? 'filled' : 'outline'}
            icon="material:truck-outline"
            label={t('transport.pile.request')}
            accessibilityLabel={t('transport.pile.requestLabel', { site: locationName, number: pile.number })}
            onPress={onRequest}
          />
        </>
      }
    >
      <PileHeading readyPile={readyPile} />
      <PileProgress readyPile={readyPile} />
    </OfferCard>
  );
}
