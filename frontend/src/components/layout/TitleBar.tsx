import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants';
import { useLayoutSize } from '../../lib';
import { AppText } from '../base/AppText';
import { IconButton } from '../base/Button';
import { ToastSlot } from '../overlays/ToastSlot';
import { BackActionContext } from './back-action-context';
import { HStack } from './Stacks';

export interface TitleBarProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the right. */
  actions?: ReactNode;
  /** Replaces the navigator's back action, for example to return to a form's previous step. */
  onBack?: () => void;
}

export function TitleBar({ title, subtitle, actions, onBack }: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const defaultBackAction = useContext(BackActionContext);
  const backAction = onBack ?? defaultBackAction;
  const isCompact = useLayoutSize() === 'phone' && backAction !== null;
  return (
    <HStack gap="xs" style={[styles.bar, backAction && styles.barWithBackButton]}>
      {backAction && <IconButton icon="arrow-back" label={t('common.button.back')} onPress={backAction} />}
      <ToastSlot>
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </ToastSlot>
      {actions ? <HStack>{actions}</HStack> : null}
    </HStack>
  );
}

const styles = StyleSheet.create({
  // `zIndex` keeps a long toast above the content that follows.
  bar: { zIndex: 1, minHeight: 72, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  barWithBackButton: { paddingLeft: SPACE.xs },
});
