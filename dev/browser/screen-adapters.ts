import { getLanguageTags } from '@stammweg/frontend/src/device/native/portable-adapters';
import type { PickedFile, ScreenAdapters } from '@stammweg/frontend/src/device/screen-adapters';
import { TextInput } from 'react-native';
import { BrowserDatePicker } from './BrowserDatePicker';
import { capturePhoto } from './camera';
import { chooseFile } from './file-chooser';
import { LeafletMapCanvas } from './map/LeafletMapCanvas';
import { showNotice } from './notice-dialog';
import { readPosition } from './position';

async function pickFile(): Promise<PickedFile | null> {
  const file = await chooseFile();
  if (!file) return null;
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

async function showSiteSettingsHint(): Promise<void> {
  showNotice({
    title: 'Site settings',
    message:
      'On a phone this opens the device settings. In a browser, click the icon to the left of the address and allow the camera and the location there.',
    closeLabel: 'OK',
  });
}

async function showPhoneNumber(phoneNumber: string): Promise<void> {
  showNotice({ title: 'Phone call', message: `On a phone this dials ${phoneNumber}.`, closeLabel: 'OK' });
}

export const browserScreenAdapters: ScreenAdapters = {
  capturePhoto,
  recoverInterruptedCapture: async () => null,
  readPosition,
  pickFile,
  openDeviceSettings: showSiteSettingsHint,
  dialPhoneNumber: showPhoneNumber,
  playHapticFeedback: () => undefined,
  getLanguageTags,
  MapCanvas: LeafletMapCanvas,
  DatePicker: BrowserDatePicker,
  SheetTextInput: TextInput,
  // A hidden FlashList measures its rows as 0 high and renders them without end, so covered screens stay visible.
  stackScreenOptions: { presentation: 'transparentModal' },
};
