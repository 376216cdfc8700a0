import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ScreenFrame } from '../../src/components';
import { useLayoutSize } from '../../src/lib';

type PaneFrameProps = ComponentProps<typeof ScreenFrame> & { onClose?: () => void };

/** A detail pane with a close button on a tablet. On a phone, `ListDetailLayout` provides the back button. */
export function PaneFrame({ onClose, ...frameProps }: PaneFrameProps): ReactElement {
  const { t } = useTranslation();
  const isTablet = useLayoutSize() !== 'phone';
  const closeButton = isTablet && onClose && (
    <IconButton icon="close" label={t('orders.detail.closePane')} onPress={onClose} />
  );
  return <ScreenFrame {...frameProps} actions={closeButton} />;
}
