export const access = {
  seconds: '{{seconds}} s',
  tryIt: {
    title: 'Try it',
    yes: 'Yes',
    no: 'No',
    resting: 'Resting. Press the switch to start again.',
  },
  touch: {
    title: 'Touch',
    modeLabel: 'When a button speaks',
    modes: {
      contact: 'On contact',
      release: 'On release',
      hold: 'After a hold',
    },
    descriptions: {
      contact: 'Speaks as soon as a button is touched.',
      release: 'For a hand that slides to its choice, then lifts.',
      hold: 'For a hand that brushes buttons by accident.',
    },
    instructions: {
      contact: 'Touch a button.',
      release: 'Slide to a button, then lift.',
      hold: 'Hold a button until the ring is full.',
    },
    scanningNotice:
      'Switch scanning is on, so in the Player a touch counts as a switch press.',
    holdTime: 'Hold time',
    ignoreInterval: 'Ignore repeat presses',
    ignoreIntervalHint: 'A longer time helps with a tremor.',
  },
  scanning: {
    title: 'Switch scanning',
    modes: { off: 'Off', oneSwitch: 'One switch', twoSwitches: 'Two switches' },
    descriptions: {
      off: 'Buttons are touched directly.',
      oneSwitch: 'The marker moves by itself. The switch chooses.',
      twoSwitches: 'One switch moves the marker. The other chooses.',
    },
    instructions: {
      off: 'Choose one or two switches to start.',
      oneSwitch: 'Touch anywhere on the board to choose.',
      twoSwitches: 'The left half moves. The right half chooses.',
    },
    keys: {
      oneSwitch:
        'The switch is the whole screen, or a Bluetooth switch that sends Space, Enter, 1 or 2.',
      twoSwitches:
        'To move: the left half of the screen, Space or 1. To choose: the right half, Enter or 2.',
    },
    stepTime: 'Time on each button',
    screenReaderNotice: 'Scanning stays off while the screen reader is on.',
    systemSwitchNotice:
      'Already using Switch Control or Switch Access? Leave this off: they work with Sayso as it is.',
  },
  display: {
    title: 'Display',
    instruction: 'Touch a button to see the highlight.',
    schemeLabel: 'Colours',
    schemes: {
      standard: 'Standard',
      blackYellow: 'Yellow on black',
      blackRed: 'Red on black',
    },
  },
  switches: {
    finishesSpeakingFirst: {
      label: 'Finish speaking first',
      hint: 'Ignores presses until the sound ends.',
    },
    vibratesOnPress: {
      label: 'Vibrate on press',
      hint: 'A short buzz confirms each choice.',
    },
    speaksScanPreview: {
      label: 'Spoken preview',
      hint: 'Names each choice in a different voice.',
    },
    stacksTwoButtons: {
      label: 'Stack two buttons',
      hint: 'Top and bottom when the screen is upright.',
    },
    hasWideGap: {
      label: 'Wider gap',
      hint: 'More space between buttons.',
    },
    keepsHighlight: {
      label: 'Keep the highlight',
      hint: 'It stays until the next choice.',
    },
  },
};
