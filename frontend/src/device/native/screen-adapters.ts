import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { PickedFile, ScreenAdapters } from '../screen-adapters';
import { AndroidDatePicker } from './AndroidDatePicker';
import { capturePhoto, recoverInterruptedCapture } from './camera';
import { IosDatePicker } from './IosDatePicker';
import { NativeMapCanvas } from './NativeMapCanvas';
import { getLanguageTags } from './portable-adapters';
import { readPosition } from './position';

const HAPTIC_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Offers every file type, because neither system knows a media type for `.eldat`. */
async function pickFile(): Promise<PickedFile | null> {
  // `File` reads Android's content URIs in place, and on iOS only files in the app's own directories.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: Platform.OS === 'ios' });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, sizeBytes: asset.size ?? file.size, readBytes: () => file.bytes() };
}

async function dialPhoneNumber(phoneNumber: string): Promise<void> {
  // "+49 (0) 30 …" is a common spelling, and its trunk prefix must not be dialled.
  const digits = phoneNumber.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^+\d]/g, '');
  await openURL(`tel:${digits}`);
}

export const nativeScreenAdapters: ScreenAdapters = {
  capturePhoto,
  recoverInterruptedCapture,
  readPosition,
  pickFile,
  openDeviceSettings: openSettings,
  dialPhoneNumber,
  // Feedback is optional, and many tablets have no vibration motor.
  playHapticFeedback: (kind) => void HAPTIC_PLAYERS[kind]().catch(() => undefined),
  getLanguageTags,
  MapCanvas: NativeMapCanvas,
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  SheetTextInput: BottomSheetTextInput,
};
