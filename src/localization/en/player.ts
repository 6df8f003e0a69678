export const player = {
  exit: 'Exit',
  holdToExit: 'Hold to exit',
  pictureLabel: 'Picture {{boardName}}',
  numberedPicture: 'Picture {{position}}',
  switchInput: 'Switch input',
  captions: { first: 'First', then: 'Then', finally: 'Finally' },
};
