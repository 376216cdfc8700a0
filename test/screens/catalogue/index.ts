import { ACCOUNT_SCREENS } from './account';
import { DISPATCH_SCREENS } from './dispatch';
import { DOCUMENT_SCREENS } from './documents';
import { EXCHANGE_SCREENS } from './exchange';
import { FELLING_SCREENS } from './felling';
import { HARVEST_SCREENS } from './harvest';
import { HOME_SCREENS } from './home';
import { MAP_SCREENS } from './map';
import { MEDIA_SCREENS } from './media';
import { ORDER_SCREENS } from './orders';
import { TRANSPORT_SCREENS } from './transport';

export const SCREEN_CATALOGUE = [
  ...ACCOUNT_SCREENS,
  ...HOME_SCREENS,
  ...ORDER_SCREENS,
  ...FELLING_SCREENS,
  ...HARVEST_SCREENS,
  ...TRANSPORT_SCREENS,
  ...EXCHANGE_SCREENS,
  ...DISPATCH_SCREENS,
  ...MEDIA_SCREENS,
  ...MAP_SCREENS,
  ...DOCUMENT_SCREENS,
];
