import type { User } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER, createThemedStyles } from '../../constants';
import { AppText, HStack, VStack } from '../../src/components';
import { joinMetaParts } from '../../src/lib';

function getInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function UserSummary({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <HStack gap="md">
      <View aria-hidden style={styles.initials}>
        <AppText variant="strong" color="onBrand" allowFontScaling={false}>
          {getInitials(user.name)}
        </AppText>
      </View>
      <VStack gap="none" isFlexible>
        <AppText variant="strong">{user.name}</AppText>
        <AppText variant="caption">
          {joinMetaParts(user.roles.map((role) => t(`common.role.${role}`)))}
        </AppText>
      </VStack>
    </HStack>
  );
}

const useStyles = createThemedStyles((palette) => ({
  initials: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.full,
    backgroundColor: palette.brand,
  },
}));
