import type { BoardMode } from '../board';
import { SWATCHES } from '../color';

/** The keys also select each button's text in the string tables. */
export const TEMPLATE_BUTTONS = {
  yes: { symbolId: '2714', bgColor: SWATCHES.green },
  no: { symbolId: '274C', bgColor: SWATCHES.coral },
  like: { symbolId: '1F44D', bgColor: SWATCHES.green },
  dislike: { symbolId: '1F44E', bgColor: SWATCHES.coral },
  more: { symbolId: 'E25F', bgColor: SWATCHES.yellow },
  finished: { symbolId: '1F3C1', bgColor: SWATCHES.purple },
  shoes: { symbolId: '1F45F', bgColor: SWATCHES.yellow },
  park: { symbolId: '1F6DD', bgColor: SWATCHES.green },
  happy: { symbolId: '1F600', bgColor: SWATCHES.green },
  sad: { symbolId: '1F622', bgColor: SWATCHES.lightBlue },
  angry: { symbolId: '1F620', bgColor: SWATCHES.coral },
  tired: { symbolId: '1F971', bgColor: SWATCHES.purple },
  juice: { symbolId: '1F9C3', bgColor: SWATCHES.orange },
  milk: { symbolId: '1F95B', bgColor: SWATCHES.lightBlue },
  water: { symbolId: '1F4A7', bgColor: SWATCHES.yellow },
  hotChocolate: { symbolId: '2615', bgColor: SWATCHES.pink },
  toilet: { symbolId: '1F6BD', bgColor: SWATCHES.lightBlue },
  getDressed: { symbolId: '1F455', bgColor: SWATCHES.yellow },
  breakfast: { symbolId: '1F963', bgColor: SWATCHES.orange },
  brushTeeth: { symbolId: '1FAA5', bgColor: SWATCHES.turquoise },
  headache: { symbolId: 'E31D', bgColor: SWATCHES.yellow },
  stomachAche: { symbolId: 'E313', bgColor: SWATCHES.lightBlue },
  earache: { symbolId: 'E31E', bgColor: SWATCHES.green },
  legPain: { symbolId: 'E320', bgColor: SWATCHES.purple },
};

export type TemplateButtonKey = keyof typeof TEMPLATE_BUTTONS;

interface TemplateShape {
  /** Selects the board's name in the string tables. */
  key: string;
  mode: BoardMode;
  buttonKeys: TemplateButtonKey[];
}

export const TEMPLATES = [
  { key: 'yesNo', mode: 'free', buttonKeys: ['yes', 'no'] },
  { key: 'likeDislike', mode: 'free', buttonKeys: ['like', 'dislike'] },
  { key: 'moreFinished', mode: 'free', buttonKeys: ['more', 'finished'] },
  { key: 'firstThen', mode: 'firstThen', buttonKeys: ['shoes', 'park'] },
  {
    key: 'feelings',
    mode: 'free',
    buttonKeys: ['happy', 'sad', 'angry', 'tired'],
  },
  {
    key: 'drinks',
    mode: 'free',
    buttonKeys: ['juice', 'milk', 'water', 'hotChocolate'],
  },
  {
    key: 'morning',
    mode: 'firstThen',
    buttonKeys: ['toilet', 'getDressed', 'breakfast', 'brushTeeth'],
  },
  {
    key: 'pain',
    mode: 'free',
    buttonKeys: ['headache', 'stomachAche', 'earache', 'legPain'],
  },
] as const satisfies TemplateShape[];

export type Template = (typeof TEMPLATES)[number];
