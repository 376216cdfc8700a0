import type { PlannedWindow } from '@stammweg/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar, ChoiceChip, InputFrame } from '../../../src/components';
import { useCurrentTime } from '../../../src/lib';
import { getPresetWindow, WINDOW_PRESETS } from './pickup-windows';

interface WindowPresetChipsProps {
  plannedStart: string | null;
  plannedEnd: string | null;
  onSelect: (pickupWindow: PlannedWindow) => void;
}

export function WindowPresetChips({
  plannedStart,
  plannedEnd,
  onSelect,
}: WindowPresetChipsProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  return (
    <InputFrame label={t('transport.request.window')}>
      <ChipBar isWrapping label={t('transport.request.window')}>
        {WINDOW_PRESETS.map((preset) => {
          const presetWindow = getPresetWindow(preset, now);
          return (
            <ChoiceChip
              key={preset}
              label={t(`transport.request.windowPreset.${preset}`)}
              isSelected={
                presetWindow.plannedStart === plannedStart && presetWindow.plannedEnd === plannedEnd
              }
              onPress={() => onSelect(presetWindow)}
            />
          );
        })}
      </ChipBar>
    </InputFrame>
  );
}
