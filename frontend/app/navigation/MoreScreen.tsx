import type { User } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentCard, CountBadge, HStack, Icon, ListRow, RowGroup, ScreenFrame } from '../../src/components';
import { UserSummary } from '../account/UserSummary';
import type { TabEntry } from './route-registry';
import { useTabCount } from './use-tab-count';

function MoreRow({ tab, onPress }: { tab: TabEntry; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const count = useTabCount(tab);
  return (
    <ListRow
      icon={tab.icon}
      title={t(tab.labelKey)}
      accessibilityLabel={t(tab.labelKey)}
      trailing={
        <HStack>
          <CountBadge count={count} />
          <Icon name="chevron-forward" size={18} />
        </HStack>
      }
      onPress={onPress}
      testID={`more-${tab.name}`}
    />
  );
}

interface MoreScreenProps {
  user: User;
  tabs: readonly TabEntry[];
  onSelect: (name: TabEntry['name']) => void;
}

/** Lists the tabs that do not fit a phone's tab bar. */
export function MoreScreen({ user, tabs, onSelect }: MoreScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t('common.tab.more')} width="column">
      <ContentCard>
        <UserSummary user={user} />
      </ContentCard>
      <RowGroup>
        {tabs.map((tab) => (
          <MoreRow key={tab.name} tab={tab} onPress={() => onSelect(tab.name)} />
        ))}
      </RowGroup>
    </ScreenFrame>
  );
}
