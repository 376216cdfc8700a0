import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CORNER, createThemedStyles, SPACE } from '../../../constants';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { HStack, VStack } from '../layout/Stacks';

export interface TimelineEntry {
  id: string;
  title: string;
  /** Time and actor. */
  meta?: string;
  /** A reason or comment. */
  note?: string | null;
  state: 'done' | 'current' | 'upcoming' | 'cancelled';
}

function TimelineItem({ entry, isLast }: { entry: TimelineEntry; isLast: boolean }): ReactElement {
  const styles = useStyles();
  const isUpcoming = entry.state === 'upcoming';
  return (
    <HStack role="listitem" gap="md" align="stretch">
      <VStack gap="none" align="center">
        <View style={[styles.dot, styles[entry.state]]}>
          {entry.state === 'done' && <Icon name="checkmark" size={14} color="onPrimaryFill" />}
          {entry.state === 'cancelled' && <Icon name="close" size={14} color="onDanger" />}
        </View>
        {!isLast && <View style={[styles.line, entry.state === 'done' && styles.done]} />}
      </VStack>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <AppText variant={isUpcoming ? 'body' : 'strong'} color={isUpcoming ? 'textSecondary' : 'text'}>
          {entry.title}
        </AppText>
        {entry.meta ? <AppText variant="caption">{entry.meta}</AppText> : null}
        {entry.note ? (
          <AppText color={entry.state === 'cancelled' ? 'danger' : 'text'}>{entry.note}</AppText>
        ) : null}
      </View>
    </HStack>
  );
}

export function Timeline({ entries }: { entries: readonly TimelineEntry[] }): ReactElement {
  return (
    <View role="list" testID="timeline">
      {entries.map((entry, index) => (
        <TimelineItem key={entry.id} entry={entry} isLast={index === entries.length - 1} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  dot: { width: 22, height: 22, borderRadius: CORNER.full, alignItems: 'center', justifyContent: 'center' },
  done: { backgroundColor: palette.primary },
  current: { borderWidth: 5, borderColor: palette.primary },
  upcoming: { borderWidth: 2, borderColor: palette.line },
  cancelled: { backgroundColor: palette.danger },
  line: { flex: 1, width: 2, backgroundColor: palette.line },
  texts: { flex: 1, gap: 2 },
  spaced: { paddingBottom: SPACE.lg },
}));
