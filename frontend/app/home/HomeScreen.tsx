import { canCreateOrders } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyView, ErrorView, IconButton, LoadingView, ScreenFrame } from '../../src/components';
import { useCurrentUser } from '../../src/hooks/use-session';
import { useHasMasterData } from '../../src/hooks/use-sync';
import { joinMetaParts, useFormatters, useLayoutSize, useToday } from '../../src/lib';
import { SyncBadge } from '../account/SyncBadge';
import type { TabScreenProps } from '../navigation/types';
import { FirstPullGuard } from '../shared/order/FirstPullGuard';
import { HomeTiles } from './HomeTiles';
import { useHomeContent } from './use-home-content';
import { WorkColumns } from './WorkColumns';

function TodaysWork({ today }: { today: string }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const hasMasterData = useHasMasterData();
  const { content, error, refetch } = useHomeContent(user, today);

  if (error) return <ErrorView error={error} onRetry={refetch} />;
  if (!content) return <LoadingView />;
  return (
    <>
      {hasMasterData && <HomeTiles tileGroups={content.tileGroups} />}
      {content.sections.length > 0 && <WorkColumns sections={content.sections} />}
      {content.sections.length === 0 && (
        <FirstPullGuard>
          <EmptyView
            icon="checkmark-done-outline"
            tone="green"
            title={t('home.emptyTitle')}
            message={t(canCreateOrders(user) ? 'home.emptyForCreator' : 'home.emptyForRecipient')}
          />
        </FirstPullGuard>
      )}
    </>
  );
}

export function HomeScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const user = useCurrentUser();
  const today = useToday();
  const CreateButton = useLayoutSize() === 'phone' ? IconButton : Button;

  return (
    <ScreenFrame
      title={t('common.time.today')}
      subtitle={joinMetaParts([formatWeekday(today), user.name])}
      actions={
        canCreateOrders(user) && (
          <CreateButton
            variant="filled"
            icon="add"
            label={t('orders.new.title')}
            onPress={() => navigation.navigate('NewOrder')}
          />
        )
      }
    >
      <SyncBadge />
      <TodaysWork today={today} />
    </ScreenFrame>
  );
}
