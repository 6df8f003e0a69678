import type { Strings } from '../en';

export const player: Strings['player'] = {
  exit: 'Quitter',
  holdToExit: 'Maintenez pour quitter',
  pictureLabel: 'Image {{boardName}}',
  numberedPicture: 'Image {{position}}',
  switchInput: 'Entrée du contacteur',
  switchInputHint: 'Reçoit les touches envoyées par un contacteur Bluetooth.',
};
