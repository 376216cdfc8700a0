import type { IconName } from '../../../constants';
import type { PressHandler } from '../../../src/components';

/** An entry of an order's actions sheet, or its next step. */
export interface OrderMenuAction {
  id: string;
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: PressHandler;
}
