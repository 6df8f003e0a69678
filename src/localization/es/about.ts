import type { Strings } from '../en';

export const about: Strings['about'] = {
  title: 'Acerca de',
  version: 'Versión {{version}}',
  tagline: 'Dos o cuatro botones grandes para tener voz y voto.',
  privacy: {
    title: 'Privacidad',
    collection:
      'Sayso no recoge ningún dato. No tiene cuentas, anuncios ni estadísticas, y nunca usa Internet.',
    storage:
      'Los tableros, las fotos y las grabaciones se quedan en este dispositivo, salvo que los compartas o los imprimas.',
    backup:
      'En iPhone y iPad también forman parte de la copia de seguridad del dispositivo, incluido iCloud si lo usas. Android no los guarda en la nube, así que exporta una copia.',
  },
  credits: {
    title: 'Créditos',
    symbols:
      'Símbolos de OpenMoji, el proyecto libre de emojis e iconos, simplificados y recoloreados. Licencia: CC BY-SA 4.0.',
    keywords:
      'Palabras clave de los símbolos de Emojibase (licencia MIT), basadas en Unicode CLDR.',
    font: 'Tipografía Lexend, de los autores del proyecto Lexend. Licencia: SIL OFL 1.1.',
    icons: 'Material Design Icons, de Pictogrammers. Licencia: Apache 2.0.',
  },
};
