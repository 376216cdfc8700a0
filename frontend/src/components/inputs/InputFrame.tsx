import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CORNER, createThemedStyles, FONT_FAMILY, SIZE, SPACE, TEXT_STYLES } from '../../../constants';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { HStack, VStack } from '../layout/Stacks';

export interface InputFrameProps {
  label: string;
  /** Shown below the input while there is no `error`. */
  hint?: string;
  error?: string;
  isOptional?: boolean;
}

/** Renders nothing without a `message`. */
export function InputError({ message }: { message?: string }): ReactElement | null {
  const styles = useInputStyles();
  if (!message) return null;
  return (
    <HStack role="alert" aria-live="polite" gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} color="danger" />
      <AppText variant="label" color="danger" style={styles.fill}>
        {message}
      </AppText>
    </HStack>
  );
}

/** The label above an input, and its hint or error below. */
export function InputFrame({
  label,
  hint,
  error,
  isOptional,
  children,
}: InputFrameProps & { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <VStack gap="xs">
      <AppText variant="label">
        {label}
        {isOptional && <AppText variant="caption">{` (${t('common.form.optional')})`}</AppText>}
      </AppText>
      {children}
      <InputError message={error} />
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </VStack>
  );
}

export const useInputStyles = createThemedStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.inset,
  },
  focusedBox: {
    borderColor: palette.primary,
    backgroundColor: palette.surface,
    boxShadow: `0 0 0 1px ${palette.primary}`,
  },
  invalidBox: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
  text: {
    flex: 1,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACE.md,
    color: palette.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_STYLES.bodyLarge.fontSize,
    // The enclosing box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  fill: { flex: 1 },
}));
