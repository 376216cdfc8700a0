import { Component, type ReactNode } from 'react';
import { i18n } from '../../i18n';
import { EmptyView } from '../display/StateViews';
import { ScreenFrame } from './ScreenFrame';

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Replaces `children` with a message and a retry button when rendering them throws. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <ScreenFrame title={i18n.t('common.appName')}>
        <EmptyView
          icon="alert-circle-outline"
          tone="red"
          title={i18n.t('common.state.crashTitle')}
          message={i18n.t('common.state.crashMessage')}
          action={{
            label: i18n.t('common.button.retry'),
            onPress: () => this.setState({ hasCrashed: false }),
          }}
        />
      </ScreenFrame>
    );
  }
}
