import type Ionicons from '@expo/vector-icons/Ionicons';
import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { DisplayStatus, OrderType, SyncState } from '@stammweg/domain';
import type { ColorTone } from './palette';

export type IoniconName = keyof typeof Ionicons.glyphMap;
export type MaterialIconName = keyof typeof MaterialCommunityIcons.glyphMap;
/** An Ionicons name, or a MaterialCommunityIcons name with the prefix `material:`. */
export type IconName = IoniconName | `material:${MaterialIconName}`;

export interface Appearance {
  tone: ColorTone;
  icon: IconName;
}

export const STATUS_APPEARANCE: Record<DisplayStatus, Appearance> = {
  draft: { tone: 'grey', icon: 'create-outline' },
  sent: { tone: 'amber', icon: 'paper-plane-outline' },
  received: { tone: 'amber', icon: 'mail-open-outline' },
  scheduled: { tone: 'blue', icon: 'calendar-outline' },
  inProgress: { tone: 'teal', icon: 'material:axe' },
  harvested: { tone: 'green', icon: 'layers-outline' },
  posted: { tone: 'amber', icon: 'megaphone-outline' },
  assigned: { tone: 'blue', icon: 'person-outline' },
  accepted: { tone: 'blue', icon: 'thumbs-up-outline' },
  loading: { tone: 'teal', icon: 'material:crane' },
  inTransit: { tone: 'teal', icon: 'material:truck-fast-outline' },
  delivered: { tone: 'green', icon: 'flag-outline' },
  closed: { tone: 'grey', icon: 'checkmark-done-outline' },
  cancelled: { tone: 'red', icon: 'close-circle-outline' },
  split: { tone: 'grey', icon: 'git-branch-outline' },
};

export const ORDER_TYPE_APPEARANCE: Record<OrderType, Appearance> = {
  felling: { tone: 'green', icon: 'material:pine-tree-variant-outline' },
  transport: { tone: 'blue', icon: 'material:truck-outline' },
};

export const OVERDUE_APPEARANCE: Appearance = { tone: 'red', icon: 'alarm-outline' };

export const SYNC_STATE_APPEARANCE: Record<SyncState, Appearance> = {
  local: { tone: 'grey', icon: 'phone-portrait-outline' },
  queued: { tone: 'amber', icon: 'cloud-upload-outline' },
  synced: { tone: 'green', icon: 'cloud-done-outline' },
  failed: { tone: 'red', icon: 'alert-circle-outline' },
};
