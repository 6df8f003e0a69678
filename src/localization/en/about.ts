export const about = {
  title: 'About',
  version: 'Version {{version}}',
  tagline: 'Two or four big buttons, and a say in what happens next.',
  privacy: {
    title: 'Privacy',
    collection:
      'Sayso collects no data. It has no account, adverts or analytics, and it never uses the internet.',
    storage:
      'Boards, photos and recordings stay on this device unless you share or print them.',
    backup:
      "On iPhone and iPad they are also part of the device's own backup, including iCloud if you use it. Android makes no cloud backup of them, so use Export setup.",
  },
  credits: {
    title: 'Credits',
    symbols:
      'Symbols by OpenMoji, the open-source emoji and icon project, simplified and recoloured. Licence: CC BY-SA 4.0.',
    keywords:
      'Symbol keywords from Emojibase (MIT licence), based on Unicode CLDR.',
    font: 'Lexend font by the Lexend Project Authors. Licence: SIL OFL 1.1.',
    icons: 'Material Design Icons by Pictogrammers. Licence: Apache 2.0.',
  },
};
