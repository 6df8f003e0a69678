import type { Strings } from '../en';

export const common: Strings['common'] = {
  back: 'Retour',
  cancel: 'Annuler',
  save: 'Enregistrer',
  delete: 'Supprimer',
  ok: 'OK',
  notNow: 'Plus tard',
  openSettings: 'Ouvrir les réglages',
  clearSearch: 'Effacer la recherche',
  search: 'Rechercher',
  noMatches: 'Rien ne porte ce nom.',
  openSettingsFailed:
    'Impossible d’ouvrir les réglages. Ouvrez-les depuis l’écran d’accueil.',
  picture: 'Image',
  saveFailed:
    'Impossible d’enregistrer. Libérez de l’espace sur l’appareil, puis réessayez.',
  boardCount_one: '{{count}} tableau',
  boardCount_other: '{{count}} tableaux',
  buttonCount_one: '{{count}} bouton',
  buttonCount_other: '{{count}} boutons',
  nameListOverflow_one: '{{names}} et {{count}} autre',
  nameListOverflow_other: '{{names}} et {{count}} autres',
  quotedName: '«\u00A0{{name}}\u00A0»',
  captions: {
    first: 'D’abord',
    then: 'Ensuite',
    finally: 'Enfin',
  },
  discard: {
    title: 'Abandonner les modifications\u00A0?',
    message: 'Vos modifications n’ont pas été enregistrées.',
    confirm: 'Abandonner',
    cancel: 'Continuer à modifier',
  },
  recovery: {
    title: 'Un problème est survenu',
    message: 'Vos tableaux et vos boutons sont intacts.',
    retry: 'Réessayer',
  },
};
