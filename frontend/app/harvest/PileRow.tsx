import type { Article, LatLng, PileInput } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, CollapsibleRowGroup, HStack, Icon, ListRow } from '../../src/components';
import { useFormatters } from '../../src/lib';
import { usePilePositionText } from './pile-position';

interface PileRowProps {
  pile: PileInput;
  articles: readonly Article[];
  site: LatLng | null;
  /** Expands the pile in a form. */
  onPress?: () => void;
}

export function PileRow({ pile, articles, site, onPress }: PileRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const positionText = usePilePositionText(pile, site);
  const hasQuantity = pile.quantity > 0;
  return (
    <ListRow
      testID="pile-row"
      icon="layers-outline"
      tone={hasQuantity ? 'teal' : 'amber'}
      title={t('common.pile.name', { number: pile.number })}
      meta={articles.find(({ code }) => code === pile.articleCode)?.name}
      trailing={
        <HStack gap="xs">
          <AppText
            variant={hasQuantity ? 'subheading' : 'label'}
            color={hasQuantity ? 'text' : 'warning'}
            isTabular
          >
            {hasQuantity ? formatAmount(pile) : t('harvest.piles.noQuantity')}
          </AppText>
          {onPress && <Icon name="chevron-down" size={18} />}
        </HStack>
      }
      onPress={onPress}
    >
      <AppText variant="caption">{positionText}</AppText>
    </ListRow>
  );
}

interface PileListProps extends Pick<PileRowProps, 'articles' | 'site'> {
  piles: readonly PileInput[];
}

export function PileList({ piles, ...rowProps }: PileListProps): ReactElement {
  return (
    <CollapsibleRowGroup>
      {piles.map((pile) => (
        <PileRow key={pile.id} pile={pile} {...rowProps} />
      ))}
    </CollapsibleRowGroup>
  );
}
