import type { Strings } from '../en';

export const about: Strings['about'] = {
  title: 'À propos',
  version: 'Version {{version}}',
  tagline: 'Deux ou quatre grands boutons, pour avoir son mot à dire.',
  privacy: {
    title: 'Confidentialité',
    collection:
      'Sayso ne collecte aucune donnée. Pas de compte, de publicité ni de statistiques, et jamais d’Internet.',
    storage:
      'Les tableaux, photos et enregistrements restent sur cet appareil, sauf si vous les partagez ou les imprimez.',
    backup:
      'Sur iPhone et iPad, ils font aussi partie de la sauvegarde de l’appareil, y compris iCloud si vous l’utilisez. Android ne les sauvegarde pas en ligne\u00A0: pensez à exporter.',
  },
  credits: {
    title: 'Crédits',
    symbols:
      'Symboles d’OpenMoji, le projet libre d’émojis et d’icônes, allégés et recolorés. Licence\u00A0: CC BY-SA 4.0.',
    keywords:
      'Mots-clés des symboles issus d’Emojibase (licence MIT), d’après Unicode CLDR.',
    font: 'Police Lexend, par les auteurs du projet Lexend. Licence\u00A0: SIL OFL 1.1.',
    icons:
      'Material Design Icons, par Pictogrammers. Licence\u00A0: Apache 2.0.',
  },
};
