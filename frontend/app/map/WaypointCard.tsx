import { calculateCourse, type LatLng } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CORNER, createThemedStyles } from '../../constants';
import { AppText, Button, ContentCard, HStack, Icon, VStack } from '../../src/components';
import { useDevicePosition } from '../../src/hooks/use-device-position';
import { useFormatters } from '../../src/lib';
import { usePositionPrompt } from '../permissions/use-position-prompt';

/** Within the accuracy of a phone's GPS, where a bearing means nothing. */
const ARRIVAL_RADIUS_METERS = 10;

/** North is always up: the dial shows a bearing, not the device's heading. */
function BearingDial({ bearingDegrees }: { bearingDegrees: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (bearingDegrees === undefined) {
    return (
      <View style={styles.dial}>
        <Icon name="location-outline" size={28} tone="teal" />
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.dial}>
      <AppText variant="micro" tone="teal" style={styles.north}>
        {t('common.hemisphere.north')}
      </AppText>
      <View style={{ transform: [{ rotate: `${bearingDegrees}deg` }] }}>
        <Icon name="material:navigation" size={30} tone="teal" />
      </View>
    </View>
  );
}

/** Leads a driver to `target` by coordinates, distance and bearing, which need neither network nor map tiles. */
export function WaypointCard({ title, target }: { title: string; target: LatLng }): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates, formatCourse } = useFormatters();
  const { position, status } = useDevicePosition();
  const promptForPosition = usePositionPrompt();
  const course = position && calculateCourse(position, target);
  const isAtTarget = course ? course.distanceMeters <= ARRIVAL_RADIUS_METERS : false;
  return (
    <ContentCard testID="waypoint">
      <HStack gap="md">
        <BearingDial bearingDegrees={isAtTarget ? undefined : course?.bearingDegrees} />
        <VStack gap="none" isFlexible>
          <AppText variant="label" color="textSecondary">
            {title}
          </AppText>
          {course && (
            <AppText variant="heading">
              {isAtTarget ? t('transport.position.arrived') : formatCourse(course)}
            </AppText>
          )}
          <AppText variant={course ? 'body' : 'strong'} isTabular selectable>
            {formatCoordinates(target)}
          </AppText>
          {(status === 'pending' || status === 'unavailable') && (
            <AppText variant="caption">{t('transport.position.searching')}</AppText>
          )}
        </VStack>
      </HStack>
      {status === 'denied' && (
        <Button
          variant="outline"
          icon="locate-outline"
          label={t('transport.position.showDistance')}
          onPress={promptForPosition}
        />
      )}
    </ContentCard>
  );
}

const useStyles = createThemedStyles((palette) => ({
  dial: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.full,
    backgroundColor: palette.tones.teal.background,
  },
  north: { position: 'absolute', top: 2 },
}));
