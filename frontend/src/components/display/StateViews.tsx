import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACE, usePalette, type ColorTone, type IconName } from '../../../constants';
import { getErrorCode, getErrorTextKey } from '../../lib';
import { AppText } from '../base/AppText';
import { Button, type ButtonProps } from '../base/Button';
import { IconSquare } from '../base/Icon';
import type { PressHandler } from '../base/use-async-press';
import { VStack } from '../layout/Stacks';

interface EmptyViewProps {
  icon: IconName;
  tone?: ColorTone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyView({ icon, tone, title, message, action }: EmptyViewProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconSquare icon={icon} tone={tone} size={72} />
      <VStack gap="xs" style={styles.texts}>
        <AppText role="heading" variant="subheading" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      </VStack>
      {action && <Button {...action} />}
    </View>
  );
}

/** For a search or filter without results, as opposed to a list without entries. */
export function NoMatchView({ action }: Pick<EmptyViewProps, 'action'>): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="search-outline"
      tone="grey"
      title={t('common.search.noMatchTitle')}
      message={t('common.search.noMatchMessage')}
      action={action}
    />
  );
}

export function LoadingView(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t('common.state.loading')} size="large" color={palette.primary} />
    </View>
  );
}

export function ErrorView({ error, onRetry }: { error: unknown; onRetry: PressHandler }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="red"
      title={t('common.state.errorTitle')}
      message={t(getErrorTextKey(getErrorCode(error)))}
      action={{ label: t('common.button.retry'), variant: 'outline', onPress: onRetry }}
    />
  );
}

interface QueryStateViewProps {
  query: { isPending: boolean; error: unknown; refetch: () => unknown };
  /** Shown if the query succeeded without a result. */
  emptyView?: ReactNode;
}

/** Stands in for content that `query` has not delivered. */
export function QueryStateView({ query, emptyView }: QueryStateViewProps): ReactNode {
  if (query.error) return <ErrorView error={query.error} onRetry={query.refetch} />;
  return query.isPending ? <LoadingView /> : emptyView;
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.xl,
  },
  texts: { width: '100%', maxWidth: 360 },
});
