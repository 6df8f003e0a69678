import type { Strings } from '../en';

export const boards: Strings['boards'] = {
  title: 'Tableaux',
  newBoard: 'Nouveau tableau',
  quickChoice: 'Choix rapide',
  templates: 'Modèles',
  emptySlot: 'Case vide',
  startChip: 'Départ',
  modes: {
    free: 'Libre',
    firstThen: 'D’abord/Ensuite',
  },
  dataLoss:
    'Certains tableaux, boutons ou réglages n’ont pas pu être lus. Sayso a gardé le reste, ainsi qu’une copie de la partie abîmée. S’il manque quelque chose, importez votre dernière sauvegarde dans les Réglages.',
  empty: {
    title: 'Pas encore de tableau',
    message:
      'Proposez deux ou quatre choix. Chacun parle quand on appuie dessus.',
    create: 'Créer un tableau',
    templates: 'Ou partez d’un modèle',
  },
  menu: {
    label: 'Options de {{name}}',
    edit: 'Modifier',
    duplicate: 'Dupliquer',
    moveUp: 'Monter',
    moveDown: 'Descendre',
    lock: 'Verrouiller sur ce tableau',
    print: 'Imprimer',
    share: 'Partager',
  },
  copySuffix: '(copie)',
  moved: '{{name}} est maintenant en position {{position}}',
  deletion: {
    title: 'Supprimer «\u00A0{{name}}\u00A0»\u00A0?',
    message:
      'Ses boutons sont conservés\u00A0: vous pourrez les utiliser sur d’autres tableaux.',
  },
  editor: {
    editTitle: 'Modifier le tableau',
    name: 'Nom',
    namePlaceholder: 'D’après ses boutons',
    layout: 'Disposition',
    mode: 'Légendes',
    slot: 'Case {{number}}',
    saveAndPlay: 'Enregistrer et ouvrir',
    needsButton: 'Touchez une case pour ajouter un bouton.',
    needsName: 'Donnez un nom au tableau pour l’enregistrer.',
    change: 'Changer de bouton',
    swap: 'Échanger avec la case {{number}}',
    clear: 'Vider la case',
    shrink: {
      title: 'Passer à 2 boutons\u00A0?',
      message:
        'Les cases 3 et 4 seront retirées de ce tableau. Leurs boutons sont conservés.',
      confirm: 'Passer à 2',
    },
  },
};
