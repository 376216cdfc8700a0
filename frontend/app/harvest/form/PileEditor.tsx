import { LIMITS, type Article, type LatLng, type Location, type PileInput } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Banner,
  ColumnGrid,
  ContentCard,
  HStack,
  IconButton,
  IconSquare,
  QuantityField,
  TextField,
  UnitField,
  useErrorRevalidation,
  VStack,
} from '../../../src/components';
import type { OrderDetail } from '../../../src/services/order-detail';
import { ArticleField } from '../../shared/fields/ArticleField';
import { PilePositionInput } from './PilePositionInput';
import type { ReportForm } from './report-schema';

interface PileEditorProps {
  form: ReportForm;
  detail: OrderDetail;
  site: Location;
  articles: readonly Article[];
  /** The current values of the pile at `index`. */
  pile: PileInput;
  index: number;
  otherPiles: readonly PileInput[];
  onRemove: () => Promise<void>;
  onCollapse: () => void;
}

/** A pile that a rejected correction changed stays unlocked until it has its stored article and unit again. */
function isPileLocked({ piles }: OrderDetail, { id, articleCode, unit }: PileInput): boolean {
  const stored = piles.find(({ pile }) => pile.id === id);
  if (!stored || stored.balance.requested + stored.balance.hauled === 0) return false;
  return stored.pile.articleCode === articleCode && stored.pile.unit === unit;
}

export function PileEditor({
  form: { control, getValues, setValue },
  detail,
  site,
  articles,
  pile,
  index,
  otherPiles,
  onRemove,
  onCollapse,
}: PileEditorProps): ReactElement {
  const { t } = useTranslation();
  const isLocked = isPileLocked(detail, pile);
  const title = t('common.pile.name', { number: pile.number });
  const allowedUnits = articles.find(({ code }) => code === pile.articleCode)?.allowedUnits ?? [pile.unit];
  useErrorRevalidation({ control, name: `lines.${index}.quantity` }, pile.unit);
  useErrorRevalidation({ control, name: `lines.${index}.number` }, pile.articleCode);

  function movePile({ lat, lng }: LatLng): void {
    // A GPS fix can arrive after the user has removed a pile, so `index` may be outdated.
    const currentIndex = getValues('lines').findIndex(({ id }) => id === pile.id);
    if (currentIndex === -1) return;
    setValue(`lines.${currentIndex}.lat`, lat, { shouldDirty: true });
    setValue(`lines.${currentIndex}.lng`, lng, { shouldDirty: true });
  }

  return (
    <ContentCard testID="pile-editor">
      <HStack gap="md">
        <IconSquare icon="layers-outline" />
        <VStack isFlexible>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
        </VStack>
        <HStack gap="none">
          {!isLocked && otherPiles.length > 0 && (
            <IconButton
              icon="trash-outline"
              color="danger"
              label={t('harvest.piles.remove')}
              onPress={onRemove}
            />
          )}
          <IconButton icon="chevron-up" label={t('harvest.piles.collapse')} onPress={onCollapse} />
        </HStack>
      </HStack>
      {isLocked && <Banner tone="grey" icon="lock-closed-outline" message={t('harvest.piles.locked')} />}
      <ArticleField
        control={control}
        name={`lines.${index}.articleCode`}
        quantityName={`lines.${index}.quantity`}
        unitName={`lines.${index}.unit`}
        articles={articles}
        isDisabled={isLocked}
      />
      <ColumnGrid minColumnWidth={150} maxColumns={2}>
        <QuantityField
          control={control}
          name={`lines.${index}.quantity`}
          label={t('common.term.quantity')}
          unit={pile.unit}
        />
        <UnitField
          control={control}
          name={`lines.${index}.unit`}
          units={allowedUnits}
          isDisabled={isLocked}
        />
      </ColumnGrid>
      <ColumnGrid minColumnWidth={240} maxColumns={2}>
        <TextField
          control={control}
          name={`lines.${index}.number`}
          label={t('harvest.piles.number')}
          maxLength={LIMITS.maxReferenceLength}
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
        />
        <PilePositionInput
          title={title}
          position={pile}
          site={site}
          otherPiles={otherPiles}
          onChange={movePile}
        />
      </ColumnGrid>
    </ContentCard>
  );
}
