import type { Load } from '@stammweg/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants';
import { AppText, Button, HStack, StatusChip, ToneChip, VStack } from '../../../src/components';
import { joinMetaParts, useFormatters } from '../../../src/lib';
import { useAppNavigation } from '../../navigation/use-app-navigation';

interface LoadRowProps {
  load: Load;
  loadNumber: number;
  /** Buttons beside the one for the delivery note. */
  children?: ReactNode;
}

export function LoadRow({ load, loadNumber, children }: LoadRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatInstant } = useFormatters();
  const navigation = useAppNavigation();
  const name = t('transport.load.name', { number: loadNumber });
  return (
    <VStack gap="sm" style={styles.row} testID="load-row">
      <VStack gap="xs">
        <HStack isWrapping justify="space-between">
          <AppText variant="strong" isTabular>
            {joinMetaParts([name, formatAmount(load)])}
          </AppText>
          <StatusChip status={load.status} />
        </HStack>
        <VStack gap="none">
          <AppText variant="caption">
            {joinMetaParts([load.isLast && t('transport.load.last'), load.noteNumber, load.plate])}
          </AppText>
          <AppText variant="caption">
            {joinMetaParts([
              load.userName,
              formatInstant(load.arrivedAt ?? load.departedAt ?? load.loadedAt),
            ])}
          </AppText>
        </VStack>
        {load.isLate && (
          <HStack>
            <ToneChip tone="amber" icon="flag-outline" label={t('transport.load.late')} />
          </HStack>
        )}
      </VStack>
      <HStack isWrapping gap="none" style={styles.actions}>
        <Button
          variant="ghost"
          icon="document-text-outline"
          label={t('documents.deliveryNote')}
          accessibilityLabel={`${t('documents.deliveryNote')} ${load.noteNumber}`}
          onPress={() => navigation.navigate('DeliveryNote', { orderId: load.orderId, loadId: load.id })}
        />
        {children}
      </HStack>
    </VStack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  actions: { marginHorizontal: -SPACE.lg, marginTop: -SPACE.sm },
});
