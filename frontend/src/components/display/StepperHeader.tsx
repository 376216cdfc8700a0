import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER, createThemedStyles } from '../../../constants';
import { joinMetaParts, useLayoutSize } from '../../lib';
import { AppText } from '../base/AppText';
import { HStack, VStack } from '../layout/Stacks';

interface StepperHeaderProps {
  stepLabels: readonly string[];
  currentIndex: number;
}

/** A tablet names every step, and a phone only the current one. */
export function StepperHeader({ stepLabels, currentIndex }: StepperHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPhone = useLayoutSize() === 'phone';
  const position = t('common.form.step', { current: currentIndex + 1, total: stepLabels.length });
  const summary = joinMetaParts([position, stepLabels[currentIndex]]);
  return (
    <VStack accessible role="group" aria-label={summary} aria-live="polite" gap="sm">
      <HStack align="flex-start">
        {stepLabels.map((label, index) => (
          <VStack key={label} gap="sm" isFlexible>
            <View style={[styles.segment, index <= currentIndex && styles.reachedSegment]} />
            {!isPhone && (
              <AppText
                variant="label"
                color={index === currentIndex ? 'primary' : 'textSecondary'}
              >{`${index + 1}. ${label}`}</AppText>
            )}
          </VStack>
        ))}
      </HStack>
      {isPhone && (
        <AppText variant="label" color="primary">
          {summary}
        </AppText>
      )}
    </VStack>
  );
}

const useStyles = createThemedStyles((palette) => ({
  segment: { height: 6, borderRadius: CORNER.full, backgroundColor: palette.line },
  reachedSegment: { backgroundColor: palette.primary },
}));
