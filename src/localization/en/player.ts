export const player = {
  exit: 'Exit',
  holdToExit: 'Hold to exit',
  pictureLabel: 'Picture {{boardName}}',
  numberedPicture: 'Picture {{position}}',
  switchInput: 'Switch input',
  switchInputHint: 'Receives the keys that a Bluetooth switch sends.',
};
