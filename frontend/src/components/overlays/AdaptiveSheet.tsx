import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, createThemedStyles, SPACE } from '../../../constants';
import { useScreenAdapters } from '../../device/screen-adapters-context';
import { useLayoutSize } from '../../lib';
import { AppText } from '../base/AppText';
import { IconButton } from '../base/Button';
import { confirmDiscard } from '../form/use-leave-guard';
import { TextInputContext } from '../inputs/text-input-context';
import { HStack, VStack } from '../layout/Stacks';
import { DialogPanel } from './DialogPanel';
import { Overlay } from './Overlay';
import { useFocusedInputScroll } from './use-focused-input-scroll';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: 200 };

interface PanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** `padded` and `flush` scroll and fit their content. `fill` has a fixed height, for a virtualised list. */
  contentLayout?: 'padded' | 'flush' | 'fill';
  /** While true, closing asks first and the sheet cannot be dragged away. */
  hasUnsavedChanges?: boolean;
}

function PanelHeader({ title, subtitle, onClose }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <HStack style={styles.header}>
      <VStack gap="none" isFlexible>
        <AppText role="heading" variant="subheading">
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </VStack>
      <IconButton icon="close" label={t('common.button.close')} onPress={onClose} />
    </HStack>
  );
}

function DragHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

function PhonePanel(props: PanelProps): ReactElement {
  const { children, footer, contentLayout = 'padded', hasUnsavedChanges, onClose } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { SheetTextInput } = useScreenAdapters();
  const textInput = useMemo(() => ({ Input: SheetTextInput }), [SheetTextInput]);
  const { scrollViewRef, contentRef } = useFocusedInputScroll();
  const isFullHeight = contentLayout === 'fill';
  const insetStyle = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  const content = (
    <View ref={contentRef} style={[isFullHeight && styles.fill, insetStyle]}>
      <PanelHeader {...props} />
      <View style={styles[contentLayout]}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
  return (
    <TextInputContext value={textInput}>
      <BottomSheet
        // By default the library presents the whole sheet to screen readers as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={null}
        handleComponent={DragHandle}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        enableDynamicSizing={!isFullHeight}
        enableContentPanningGesture={!isFullHeight}
        enableOverDrag={false}
        enablePanDownToClose={!hasUnsavedChanges}
        keyboardBlurBehavior="restore"
        topInset={insets.top + SPACE.md}
        onClose={onClose}
        style={styles.sheet}
      >
        {isFullHeight ? (
          content
        ) : (
          <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </TextInputContext>
  );
}

function TabletPanel(props: PanelProps): ReactElement {
  const { children, footer, contentLayout = 'padded' } = props;
  const styles = useStyles();
  const { scrollViewRef, contentRef } = useFocusedInputScroll();
  const isFullHeight = contentLayout === 'fill';
  const content = (
    <View ref={contentRef} style={styles[contentLayout]}>
      {children}
    </View>
  );
  return (
    <DialogPanel
      isFullHeight={isFullHeight}
      footer={footer ? <View style={styles.footer}>{footer}</View> : null}
    >
      <View style={styles.dialogHeader}>
        <PanelHeader {...props} />
      </View>
      {isFullHeight ? (
        content
      ) : (
        <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
          {content}
        </ScrollView>
      )}
    </DialogPanel>
  );
}

function OpenSheet(props: PanelProps): ReactElement {
  // Fixed while the sheet is open, because switching panels on rotation would remount the content.
  const [initialLayoutSize] = useState(useLayoutSize());
  const Panel = initialLayoutSize === 'phone' ? PhonePanel : TabletPanel;

  async function requestClose(): Promise<void> {
    if (!props.hasUnsavedChanges || (await confirmDiscard())) props.onClose();
  }

  return (
    <Overlay label={props.title} onClose={requestClose}>
      <Panel {...props} onClose={requestClose} />
    </Overlay>
  );
}

/** A bottom sheet on a phone and a dialog on a tablet. Its content is mounted only while it is open. */
export function AdaptiveSheet({
  isOpen,
  ...panelProps
}: PanelProps & { isOpen: boolean }): ReactElement | null {
  return isOpen ? <OpenSheet {...panelProps} /> : null;
}

const useStyles = createThemedStyles((palette) => ({
  sheet: {
    borderTopLeftRadius: CORNER.xl,
    borderTopRightRadius: CORNER.xl,
    backgroundColor: palette.surface,
  },
  handleArea: { alignItems: 'center', paddingVertical: SPACE.sm },
  handle: { width: 40, height: 4, borderRadius: CORNER.full, backgroundColor: palette.inputBorder },
  header: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingBottom: SPACE.xs },
  dialogHeader: { paddingTop: SPACE.md },
  padded: { padding: SPACE.lg, paddingTop: SPACE.xs, gap: SPACE.lg },
  flush: { paddingBottom: SPACE.sm },
  fill: { flex: 1 },
  footer: { padding: SPACE.lg, gap: SPACE.sm, borderTopWidth: 1, borderTopColor: palette.line },
}));
