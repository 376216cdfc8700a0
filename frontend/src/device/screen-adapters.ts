import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { Language, LatLng } from '@stammweg/domain';
import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

export type PhotoCaptureResult =
  /** `temporaryUri` is the resized JPEG, which the system may purge. */
  { status: 'captured'; temporaryUri: string } | { status: 'cancelled' } | { status: 'denied' };

/** A photo that was taken while the system killed the app. */
export interface InterruptedCapture {
  orderId: string;
  temporaryUri: string;
}

/** An `approximate` position is good enough for a distance, but must not be stored. */
export type PositionResult =
  { status: 'found' | 'approximate'; position: LatLng } | { status: 'denied' } | { status: 'unavailable' };

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

/** Mounted while the user picks a date. */
export interface DatePickerProps {
  label: string;
  /** Plain dates. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  language: Language;
  onSelect: (date: string) => void;
  onDismiss: () => void;
}

export const MAP_LAYERS = ['road', 'terrain', 'satellite'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

export interface MapMarker {
  id: string;
  position: LatLng;
  title: string;
  kind: 'harvestSite' | 'pickup' | 'destination' | 'pile' | 'device';
  isSelected?: boolean;
  /** Shown on the marker, such as the number of open orders at a site. */
  badgeCount?: number;
}

export interface MapRoute {
  id: string;
  title: string;
  /** An approach is drawn solid and an exit dashed, so they differ by more than colour. */
  kind: 'approach' | 'exit';
  path: LatLng[];
  /** Whether each point is drawn too, as needed while the user draws. */
  showsPoints?: boolean;
}

/** Fills its parent. */
export interface MapCanvasProps {
  accessibilityLabel: string;
  layer: MapLayer;
  markers: MapMarker[];
  routes: MapRoute[];
  /** The view fits these positions at first, and again whenever their values change. */
  focusPositions: LatLng[];
  /** The height of controls that lie over the top of the map. The fitted positions stay below them. */
  topInset?: number;
  isInteractive: boolean;
  onMapPress?: (position: LatLng) => void;
  onMarkerPress?: (markerId: string) => void;
}

/** What the screens need from the device. */
export interface ScreenAdapters {
  /** Asks for the camera permission if it has not been decided. */
  capturePhoto: (orderId: string) => Promise<PhotoCaptureResult>;
  /** Returns each capture only once. */
  recoverInterruptedCapture: () => Promise<InterruptedCapture | null>;
  /** Without `mayRequestPermission`, an undecided permission counts as denied. */
  readPosition: (options: { mayRequestPermission: boolean; timeoutMs: number }) => Promise<PositionResult>;
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  openDeviceSettings: () => Promise<void>;
  dialPhoneNumber: (phoneNumber: string) => Promise<void>;
  playHapticFeedback: (kind: 'selection' | 'success' | 'error') => void;
  /** Returns the device's preferred languages as BCP 47 tags. */
  getLanguageTags: () => string[];
  MapCanvas: ComponentType<MapCanvasProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** A text input that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
  /** Replaces the platform's default presentation of pushed screens. */
  stackScreenOptions?: Pick<NativeStackNavigationOptions, 'presentation'>;
}
