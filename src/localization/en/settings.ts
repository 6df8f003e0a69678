export const settings = {
  title: 'Settings',
  accessSection: 'Access',
  language: {
    title: 'Language',
    system: 'Device',
    systemHint: "Follows this device's language",
  },
  speech: {
    title: 'Speech',
    voice: 'Voice',
    rate: 'Rate',
    pitch: 'Pitch',
    automatic: 'Automatic',
    automaticHint: "A voice for Sayso's language",
    test: 'Test',
    testVoice: 'Test {{name}}',
    sample: 'Hello! This is my voice.',
    loading: 'Finding voices',
    offlineOnly: 'These voices work without the internet.',
    noVoice: 'No voice is installed',
    noVoiceEffect:
      "No voice is installed, so buttons without a recording can't speak.",
    installIos:
      "To add a voice, open this device's Settings, then Accessibility, Read & Speak (or Spoken Content), Voices.",
    installAndroid:
      "To add a voice, open this device's Settings, search for “Text-to-speech” and install voice data.",
  },
};
