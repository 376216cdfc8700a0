import type { User } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentCard, HStack, Icon, ListRow, RowGroup, ScreenFrame } from '../../src/components';
import { UserSummary } from '../account/UserSummary';
import type { TabEntry } from './route-registry';
import { TabCount } from './TabCount';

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
          <ListRow
            key={tab.name}
            icon={tab.icon}
            title={t(tab.labelKey)}
            accessibilityLabel={t(tab.labelKey)}
            trailing={
              <HStack>
                <TabCount tab={tab} />
                <Icon name="chevron-forward" size={18} />
              </HStack>
            }
            onPress={() => onSelect(tab.name)}
            testID={`more-${tab.name}`}
          />
        ))}
      </RowGroup>
    </ScreenFrame>
  );
}
