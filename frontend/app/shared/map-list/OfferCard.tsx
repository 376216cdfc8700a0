import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants';
import { AppText, ContentCard, HStack, TouchTarget, VStack } from '../../../src/components';

export function KeyFigure({ figure, caption }: { figure: string; caption: string }): ReactElement {
  return (
    <VStack gap="none" style={styles.keyFigure}>
      <AppText variant="heading" color="primary" isTabular>
        {figure}
      </AppText>
      {caption ? <AppText variant="caption">{caption}</AppText> : null}
    </VStack>
  );
}

interface OfferCardProps {
  children: ReactNode;
  /** A `KeyFigure` and the card's main action. */
  footer: ReactNode;
  isSelected?: boolean;
  onPress: () => void;
  testID: string;
}

/** A card whose body selects it, with its own button in the footer. */
export function OfferCard({ children, footer, isSelected, onPress, testID }: OfferCardProps): ReactElement {
  return (
    <ContentCard isFlush isSelected={isSelected} testID={isSelected ? `${testID}-selected` : testID}>
      <TouchTarget accessibilityState={{ selected: isSelected }} onPress={onPress} style={styles.body}>
        {children}
      </TouchTarget>
      <HStack justify="space-between" style={styles.footer}>
        {footer}
      </HStack>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.lg, paddingBottom: SPACE.md, gap: SPACE.md },
  footer: { minHeight: 64, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  keyFigure: { flexShrink: 1 },
});
