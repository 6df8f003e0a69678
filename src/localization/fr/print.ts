import type { Strings } from '../en';

export const print: Strings['print'] = {
  title: 'Imprimer',
  all: 'Imprimer tous les tableaux',
  sharePdf: 'Partager en PDF',
  pages_one: '{{count}} page, à garder comme tableau de secours.',
  pages_other: '{{count}} pages, une par tableau.',
  paper: 'Format du papier',
  papers: {
    a4: 'A4',
    letter: 'Lettre US',
  },
  allName: 'Tableaux Sayso',
  preparing: 'Préparation des pages',
  failed: 'Impossible de créer les pages. Libérez de l’espace, puis réessayez.',
  tooLarge:
    'Ces tableaux ont trop de photos pour une seule impression. Imprimez-les un par un depuis Tableaux.',
};
