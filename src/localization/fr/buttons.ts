import type { Strings } from '../en';

export const buttons: Strings['buttons'] = {
  title: 'Boutons',
  pickerTitle: 'Choisir un bouton',
  newButton: 'Nouveau bouton',
  search_one: 'Rechercher parmi {{count}} bouton',
  search_other: 'Rechercher parmi {{count}} boutons',
  hasRecording: 'Avec une voix enregistrée',
  empty: {
    title: 'Pas encore de bouton',
    message:
      'Chaque bouton créé est gardé ici, prêt à servir sur n’importe quel tableau.',
  },
  noResults: {
    title: 'Aucun bouton trouvé',
    message: 'Touchez Nouveau bouton pour créer «\u00A0{{query}}\u00A0».',
  },
  editor: {
    editTitle: 'Modifier le bouton',
    preview: 'Aperçu',
    text: 'Texte',
    textPlaceholder: 'Texte, par exemple Jus',
    speakTest: 'Écouter',
    needsContent: 'Ajoutez un texte ou une image pour enregistrer.',
    needsStop: 'Arrêtez d’abord l’enregistrement.',
    says: 'Texte prononcé',
    saysPlaceholder: 'Comme le texte',
    saysHint:
      'Facultatif. Une phrase entière, ou un prénom écrit comme il se prononce.',
    nextBoard: 'Ouvrir ensuite',
    noNextBoard: 'Aucun tableau',
    usedOn_one:
      'Sur le tableau {{names}}. Les modifications s’y appliquent aussi.',
    usedOn_other:
      'Sur les tableaux {{names}}. Les modifications s’appliquent à tous.',
    staleRecording:
      'Le texte a changé, mais le bouton joue toujours l’ancien enregistrement. Refaites-le ou supprimez-le.',
  },
  silent: {
    title: 'Ce bouton sera muet',
    message:
      'Il a une image, mais rien à dire. Ajoutez un texte, remplissez «\u00A0Texte prononcé\u00A0» ou enregistrez votre voix pour qu’on l’entende.',
    confirm: 'Enregistrer quand même',
  },
  deletion: {
    label: 'Supprimer le bouton',
    title: 'Supprimer ce bouton\u00A0?',
    unused: 'Il n’est sur aucun tableau.',
    used_one: 'Il est sur le tableau {{names}}. Sa case y sera vide.',
    used_other: 'Il est sur les tableaux {{names}}. Ses cases y seront vides.',
  },
  color: {
    label: 'Couleur',
    other: 'Autre couleur',
    invalid:
      'Utilisez 3 ou 6 chiffres ou lettres de A à F, par exemple #FF8800.',
    names: {
      white: 'Blanc',
      yellow: 'Jaune',
      orange: 'Orange',
      coral: 'Corail',
      pink: 'Rose',
      purple: 'Violet',
      lightBlue: 'Bleu clair',
      turquoise: 'Turquoise',
      green: 'Vert',
      red: 'Rouge',
      darkBlue: 'Bleu foncé',
      black: 'Noir',
    },
  },
};
