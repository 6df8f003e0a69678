import type { Strings } from '../en';

export const transfer: Strings['transfer'] = {};
