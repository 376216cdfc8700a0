import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, SPACE, usePalette, type ColorTone, type IconName } from '../../../constants';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { HStack, VStack } from '../layout/Stacks';

const DEFAULT_ICONS: Record<ColorTone, IconName> = {
  grey: 'information-circle-outline',
  blue: 'information-circle-outline',
  teal: 'information-circle-outline',
  green: 'checkmark-circle-outline',
  amber: 'warning-outline',
  red: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: ColorTone;
  icon?: IconName;
  /** Buttons below the message. */
  children?: ReactNode;
}

export function Banner({
  message,
  title,
  tone = 'blue',
  icon = DEFAULT_ICONS[tone],
  children,
}: BannerProps): ReactElement {
  const backgroundColor = usePalette().tones[tone].background;
  return (
    <HStack
      role={tone === 'red' ? 'alert' : undefined}
      aria-live="polite"
      gap="md"
      align="flex-start"
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon} tone={tone} />
      <VStack gap="xs" isFlexible>
        {title ? (
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText tone={tone}>{message}</AppText>
        {children ? (
          <HStack isWrapping style={styles.actions}>
            {children}
          </HStack>
        ) : null}
      </VStack>
    </HStack>
  );
}

const styles = StyleSheet.create({
  banner: { padding: SPACE.md, borderRadius: CORNER.md },
  actions: { marginTop: SPACE.xs },
});
