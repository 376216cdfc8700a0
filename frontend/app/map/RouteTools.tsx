import { calculateCourse, type LatLng } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { CORNER, createThemedStyles, SPACE, usePalette, type IconName } from '../../constants';
import {
  AppText,
  ColumnGrid,
  confirmAction,
  HStack,
  Icon,
  SegmentedControl,
  TouchTarget,
  useAsyncPress,
  type ButtonProps,
} from '../../src/components';
import { useFormatters } from '../../src/lib';
import { useLocateDevice } from '../permissions/use-locate-device';
import type { RouteDraft } from './use-route-draft';

/** A device that is further from the site is probably in an office, and not on the route. */
const MAX_PLAUSIBLE_DISTANCE_METERS = 20_000;

interface ToolButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'> {
  icon: IconName;
}

/** Has its label below its icon, so that three fit a narrow phone. Unlike `Button`, it accepts rapid presses. */
function ToolButton({ label, icon, onPress, isDisabled }: ToolButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const { isPending, handlePress } = useAsyncPress(onPress);
  return (
    <TouchTarget
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.tool}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={palette.primary} />
      ) : (
        <Icon name={icon} color="primary" />
      )}
      <AppText variant="label" color="primary" align="center">
        {label}
      </AppText>
    </TouchTarget>
  );
}

interface RouteToolsProps {
  site: LatLng;
  draft: RouteDraft;
  onAddPoint: (position: LatLng) => void;
}

export function RouteTools({ site, draft, onAddPoint }: RouteToolsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const locateDevice = useLocateDevice('routePoint');

  async function confirmDistance(position: LatLng): Promise<boolean> {
    const { distanceMeters } = calculateCourse(site, position);
    if (distanceMeters <= MAX_PLAUSIBLE_DISTANCE_METERS) return true;
    return confirmAction({
      title: t('map.editor.distantTitle', { distance: formatDistance(distanceMeters) }),
      message: t('map.editor.distantMessage'),
      confirmLabel: t('map.editor.addAnyway'),
    });
  }

  async function addDevicePosition(): Promise<void> {
    const position = await locateDevice();
    if (position && (await confirmDistance(position))) onAddPoint(position);
  }

  return (
    <ColumnGrid minColumnWidth={300} maxColumns={2} gap="sm">
      <SegmentedControl
        label={t('map.editor.routeLabel')}
        options={[
          { value: 'approach', icon: 'enter-outline', label: t('map.editor.kind.approach') },
          { value: 'exit', icon: 'exit-outline', label: t('map.editor.kind.exit') },
        ]}
        value={draft.activeKind}
        onChange={draft.setActiveKind}
      />
      <HStack align="stretch">
        <ToolButton
          icon="arrow-undo-outline"
          label={t('map.editor.undo')}
          isDisabled={!draft.canUndo}
          onPress={draft.undoEdit}
        />
        <ToolButton
          icon="material:map-marker-plus-outline"
          label={t('map.editor.addMyPosition')}
          onPress={addDevicePosition}
        />
        <ToolButton
          icon="trash-outline"
          label={t('map.editor.clear')}
          isDisabled={draft.paths[draft.activeKind].length === 0}
          onPress={draft.clearPath}
        />
      </HStack>
    </ColumnGrid>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tool: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.md,
    borderWidth: 1.5,
    borderColor: palette.primary,
    backgroundColor: palette.surface,
  },
}));
