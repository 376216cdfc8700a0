import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorTone, IconName } from '../../../constants';
import { joinMetaParts } from '../../lib';
import { AppText } from '../base/AppText';
import { ContentCard } from '../base/ContentCard';
import { IconSquare } from '../base/Icon';
import { HStack, VStack } from '../layout/Stacks';

interface HomeTileProps {
  icon: IconName;
  tone?: ColorTone;
  label: string;
  figure: string | number;
  caption?: string;
  /** Opens the list that `figure` counts. */
  onPress: () => void;
}

export function HomeTile({ icon, tone, label, figure, caption, onPress }: HomeTileProps): ReactElement {
  return (
    <ContentCard
      onPress={onPress}
      accessibilityLabel={joinMetaParts([`${label}: ${figure}`, caption])}
      style={styles.tile}
    >
      <HStack justify="space-between" isWrapping>
        <IconSquare icon={icon} tone={tone} />
        <AppText variant="title" isTabular>
          {figure}
        </AppText>
      </HStack>
      <VStack gap="none">
        <AppText variant="label">{label}</AppText>
        {caption ? <AppText variant="caption">{caption}</AppText> : null}
      </VStack>
    </ContentCard>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
