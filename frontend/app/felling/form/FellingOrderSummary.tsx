import { sumAmountsByUnit, type Article, type Person } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ORDER_TYPE_APPEARANCE } from '../../../constants';
import {
  AppText,
  ContentCard,
  Divider,
  HStack,
  IconSquare,
  KeyValueRow,
  Section,
  VStack,
} from '../../../src/components';
import { useScreenAdapters } from '../../../src/device/screen-adapters-context';
import { useFormatters } from '../../../src/lib';
import {
  useSelectedLocation,
  type NewLocation,
  type SelectableLocation,
} from '../../shared/fields/use-selected-location';
import { buildLocationMarker } from '../../shared/map-list/site-markers';
import { lineFormSchema, type FellingForm } from './felling-form';

const EMPTY_VALUE = '–';

function SiteMap({ location }: { location: SelectableLocation }): ReactElement {
  const { MapCanvas } = useScreenAdapters();
  const marker = buildLocationMarker(location);
  return (
    <ContentCard isFlush style={styles.map}>
      <MapCanvas
        accessibilityLabel={location.name}
        layer="terrain"
        markers={[marker]}
        routes={[]}
        focusPositions={[marker.position]}
        isInteractive={false}
      />
    </ContentCard>
  );
}

interface FellingOrderSummaryProps {
  control: FellingForm['control'];
  articles: readonly Article[];
  foresters: readonly Person[];
  newLocations: readonly NewLocation[];
}

export function FellingOrderSummary({
  control,
  articles,
  foresters,
  newLocations,
}: FellingOrderSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatAmounts, formatWindow } = useFormatters();
  const values = useWatch({ control });
  const location = useSelectedLocation(values.locationId ?? null, newLocations);
  const forester = foresters.find(({ id }) => id === values.foresterId);
  const validLines = (values.lines ?? []).flatMap((line) => lineFormSchema.safeParse(line).data ?? []);
  return (
    <Section title={t('felling.form.summary')}>
      <ContentCard testID="order-summary">
        <HStack gap="md">
          <IconSquare {...ORDER_TYPE_APPEARANCE.felling} />
          <VStack gap="none" isFlexible>
            <AppText variant="subheading">{location?.name ?? t('common.orderType.felling')}</AppText>
            {location?.forestDistrict ? <AppText variant="caption">{location.forestDistrict}</AppText> : null}
          </VStack>
        </HStack>
        <KeyValueRow label={t('common.role.forester')} value={forester?.name ?? EMPTY_VALUE} />
        <KeyValueRow
          label={t('orders.detail.window.felling')}
          value={formatWindow(values.plannedStart ?? null, values.plannedEnd ?? null)}
        />
        <Divider />
        {validLines.map((line) => (
          <KeyValueRow
            key={line.id}
            label={articles.find(({ code }) => code === line.articleCode)?.name ?? line.articleCode}
            value={formatAmount(line)}
          />
        ))}
        {validLines.length !== 1 && (
          <KeyValueRow
            label={t('felling.form.total')}
            value={formatAmounts(sumAmountsByUnit(validLines)) || EMPTY_VALUE}
          />
        )}
        {values.serviceDescription ? (
          <KeyValueRow
            isStacked
            label={t('common.orderField.serviceDescription')}
            value={values.serviceDescription}
          />
        ) : null}
        {values.eudrReference ? (
          <KeyValueRow label={t('common.orderField.eudrReference')} value={values.eudrReference} />
        ) : null}
      </ContentCard>
      {location && <SiteMap location={location} />}
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 260 } });
