import { account } from './account';
import { common } from './common';
import { dispatch } from './dispatch';
import { documents } from './documents';
import { exchange } from './exchange';
import { felling } from './felling';
import { harvest } from './harvest';
import { home } from './home';
import { map } from './map';
import { media } from './media';
import { orders } from './orders';
import { transport } from './transport';

export const de = {
  account,
  common,
  dispatch,
  documents,
  exchange,
  felling,
  harvest,
  home,
  map,
  media,
  orders,
  transport,
};
