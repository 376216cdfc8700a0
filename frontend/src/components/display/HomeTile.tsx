import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorTone, IconName } from '../../../constants';
import { AppText } from '../base/AppText';
import { ContentCard } from '../base/ContentCard';
import { IconSquare } from '../base/Icon';
import { HStack } from '../layout/Stacks';

interface HomeTileProps {
  icon: IconName;
  tone?: ColorTone;
  label: string;
  figure: string | number;
  /** Opens the list that `figure` counts. */
  onPress: () => void;
}

export function HomeTile({ icon, tone, label, figure, onPress }: HomeTileProps): ReactElement {
  return (
    <ContentCard onPress={onPress} accessibilityLabel={`${label}: ${figure}`} style={styles.tile}>
      <HStack justify="space-between" isWrapping>
        <IconSquare icon={icon} tone={tone} />
        <AppText variant="title" isTabular>
          {figure}
        </AppText>
      </HStack>
      <AppText variant="label">{label}</AppText>
    </ContentCard>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });
