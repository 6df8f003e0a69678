export const media = {
  sources: {
    symbols: 'Symbols',
    camera: 'Camera',
    photos: 'Photos',
    clipboard: 'Paste',
  },
  addingPicture: 'Adding the picture…',
  removePicture: 'Remove picture',
  imageFailures: {
    emptyClipboard: 'Clipboard has no image',
    noCamera: 'No camera is available. Try Photos or Symbols.',
    unreadable: "That picture couldn't be opened. Try another one.",
    writeFailed:
      "There's no room for the picture. Free up some space, then try again.",
  },
  denied: {
    camera: "Sayso can't use the camera",
    photos: "Sayso can't open your photos",
    clipboard: "Sayso can't paste",
    imageMessage:
      "You can allow it in this device's settings, or add a picture another way.",
    microphone: "Sayso can't use the microphone",
    microphoneMessage:
      "To record your voice, allow the microphone in this device's settings. Until then, the button speaks its text.",
  },
  recording: {
    title: 'Your voice',
    limit: 'Up to 10 seconds',
    record: 'Record',
    recordAgain: 'Record again',
    stop: 'Stop',
    play: 'Play',
    delete: 'Delete recording',
    active: 'Recording…',
    elapsed: '{{seconds}} of 10 seconds',
    saved: 'Plays instead of the text',
    savedDuration: '{{seconds}} s, plays instead of the text',
    level: 'Microphone level',
    failed:
      "The recording didn't work. Check that the microphone is free and the device has space.",
    tooShort: 'That was too short. Tap Record, speak, then tap Stop.',
  },
};
