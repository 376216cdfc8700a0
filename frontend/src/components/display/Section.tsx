import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants';
import { AppText } from '../base/AppText';
import { HStack, VStack } from '../layout/Stacks';

interface SectionProps {
  title: string;
  subtitle?: string;
  /** A ghost button or a chip at the right of the title. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, subtitle, action, children }: SectionProps): ReactElement {
  return (
    <VStack gap="sm">
      <HStack>
        <VStack gap="none" isFlexible>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </VStack>
        {action ? <View style={styles.sectionAction}>{action}</View> : null}
      </HStack>
      {children}
    </VStack>
  );
}

const styles = StyleSheet.create({
  // A button is higher than the title, and would otherwise push the content away from it.
  sectionAction: { marginVertical: -SPACE.sm },
});
