import type { User } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SIZE, SPACE } from '../../constants';
import { AppText, BrandMark, HStack, VStack } from '../../src/components';
import { useIsPhoneLandscape } from '../../src/lib';
import { SyncIndicator } from '../account/SyncBadge';
import { UserSummary } from '../account/UserSummary';
import type { NavigationBarProps } from './BottomBar';
import { CompactTabButton, SidebarTabButton } from './TabButtons';

interface SideBarProps extends NavigationBarProps {
  user: User;
  /** The narrow variant, with labels below the icons. */
  isRail: boolean;
}

export function SideBar({ tabs, selectedName, onSelect, user, isRail }: SideBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isPhoneLandscape = useIsPhoneLandscape();
  const TabButton = isRail ? CompactTabButton : SidebarTabButton;
  const width = (isRail ? SIZE.rail : SIZE.sidebar) + insets.left;
  return (
    <View
      style={[
        styles.bar,
        { width, paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left },
      ]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          !isRail && styles.wideContent,
          isPhoneLandscape && styles.shortContent,
        ]}
      >
        {!isPhoneLandscape && (
          <HStack gap="md" justify={isRail ? 'center' : 'flex-start'} style={styles.inset}>
            <BrandMark size={40} />
            {!isRail && <AppText variant="heading">{t('common.appName')}</AppText>}
          </HStack>
        )}
        <VStack role="tablist" gap={isPhoneLandscape ? 'none' : 'xs'} style={styles.tabs}>
          {tabs.map((tab) => (
            <TabButton
              key={tab.name}
              tab={tab}
              isSelected={tab.name === selectedName}
              onPress={() => onSelect(tab.name)}
            />
          ))}
        </VStack>
        <SyncIndicator isCompact={isRail} />
        {!isRail && (
          <View style={styles.inset}>
            <UserSummary user={user} />
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { borderRightWidth: 1, borderRightColor: palette.line, backgroundColor: palette.inset },
  content: { flexGrow: 1, gap: SPACE.lg, paddingVertical: SPACE.lg, paddingHorizontal: SPACE.xs },
  wideContent: { paddingHorizontal: SPACE.md },
  shortContent: { gap: SPACE.sm, paddingVertical: SPACE.xs },
  inset: { paddingHorizontal: SPACE.sm },
  tabs: { flexGrow: 1 },
}));
