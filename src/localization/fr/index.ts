import type { Strings } from '../en';
import { about } from './about';
import { access } from './access';
import { boards } from './boards';
import { buttons } from './buttons';
import { common } from './common';
import { lock } from './lock';
import { media } from './media';
import { player } from './player';
import { print } from './print';
import { settings } from './settings';
import { symbols } from './symbols';
import { transfer } from './transfer';

export const fr: Strings = {
  about,
  access,
  boards,
  buttons,
  common,
  lock,
  media,
  player,
  print,
  settings,
  symbols,
  transfer,
};
