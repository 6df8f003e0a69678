import type { Strings } from '../en';

export const print: Strings['print'] = {
  title: 'Imprimir',
  all: 'Imprimir todos los tableros',
  sharePdf: 'Compartir como PDF',
  pages_one: '{{count}} página, para tener un tablero de repuesto.',
  pages_other: '{{count}} páginas, una por tablero.',
  paper: 'Tamaño del papel',
  papers: {
    a4: 'A4',
    letter: 'Carta',
  },
  allName: 'Tableros de Sayso',
  preparing: 'Preparando las páginas',
  failed:
    'No se pudieron crear las páginas. Libera espacio e inténtalo de nuevo.',
  tooLarge:
    'Estos tableros tienen demasiadas fotos para imprimirlos juntos. Imprímelos de uno en uno desde Tableros.',
};
