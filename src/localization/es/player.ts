import type { Strings } from '../en';

export const player: Strings['player'] = {
  exit: 'Salir',
  holdToExit: 'Mantén pulsado para salir',
  pictureLabel: 'Imagen {{boardName}}',
  numberedPicture: 'Imagen {{position}}',
  switchInput: 'Entrada del pulsador',
  switchInputHint: 'Recibe las teclas que envía un pulsador Bluetooth.',
};
