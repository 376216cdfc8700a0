import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE, type ColorTone, type IconName } from '../../../constants';
import { AppText } from '../base/AppText';
import { IconSquare } from '../base/Icon';
import { DialogPanel } from './DialogPanel';
import { Overlay } from './Overlay';
import { useFocusedInputScroll } from './use-focused-input-scroll';

interface MessageDialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: ColorTone;
  /** Usually a `ButtonRow`. */
  footer: ReactNode;
  onClose: () => void;
  children?: ReactNode;
}

/** A centred dialog at every width. It is open while it is mounted. */
export function MessageDialog({
  title,
  message,
  icon,
  tone,
  footer,
  onClose,
  children,
}: MessageDialogProps): ReactElement {
  const { scrollViewRef, contentRef } = useFocusedInputScroll();
  return (
    <Overlay label={title} onClose={onClose}>
      <DialogPanel footer={<View style={styles.footer}>{footer}</View>}>
        <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <View ref={contentRef} style={styles.content}>
            {icon && <IconSquare icon={icon} tone={tone} size={48} />}
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText color="textSecondary">{message}</AppText> : null}
            {children}
          </View>
        </ScrollView>
      </DialogPanel>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACE.xl, gap: SPACE.md },
  footer: { paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xl },
});
