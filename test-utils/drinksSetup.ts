import { createBoard, createButton } from './factories';

export const JUICE = createButton({ text: 'Juice' });
export const MILK = createButton({ text: 'Milk' });

/** The board "Drinks" with the text buttons "Juice" and "Milk". */
export const DRINKS_SETUP = {
  buttons: [JUICE, MILK],
  boards: [createBoard([JUICE, MILK])],
};
