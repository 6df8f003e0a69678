import type { Strings } from '../en';

export const transfer: Strings['transfer'] = {
  title: 'Sauvegarde et partage',
  export: {
    label: 'Exporter la configuration',
    never: 'Aucune sauvegarde pour le moment',
    last: 'Dernier export\u00A0: {{date}}',
    fileName: 'Configuration Sayso {{date}}',
    preparing: 'Préparation du fichier',
    failed:
      'Impossible de créer le fichier. Libérez de l’espace, puis réessayez.',
    empty: 'Créez d’abord un tableau.',
    missingTitle: 'Il manque quelque chose',
    missing_one:
      '{{count}} image ou enregistrement est illisible et ne figure pas dans le fichier. Tout le reste y est.',
    missing_other:
      '{{count}} images ou enregistrements sont illisibles et ne figurent pas dans le fichier. Tout le reste y est.',
  },
  share: {
    title: 'Partager «\u00A0{{name}}\u00A0»',
    sayso: 'Partager pour Sayso',
    openBoard: 'Partager pour d’autres applis de CAA',
    openBoardHint: 'Open Board Format (.obz)',
    alone:
      'Seul ce tableau est partagé, avec ses images et ses enregistrements.',
    linked_one:
      'Le tableau lié {{names}} l’accompagne, avec ses images et ses enregistrements.',
    linked_other:
      'Les tableaux liés {{names}} l’accompagnent, avec leurs images et leurs enregistrements.',
  },
  import: {
    label: 'Importer une configuration',
    hint: 'Depuis Sayso ou une autre appli de CAA',
    reading: 'Vérification du fichier',
    contents: 'Ce fichier contient {{boards}}, {{buttons}} et {{recordings}}.',
    contentsWithoutRecordings: 'Ce fichier contient {{boards}} et {{buttons}}.',
    recordingCount_one: '{{count}} enregistrement',
    recordingCount_other: '{{count}} enregistrements',
    split: 'Les grands tableaux sont découpés en tableaux de quatre boutons.',
    chooseBoards: 'Tableaux à importer',
    chosenCount: '{{chosen}} sur {{total}}',
    allBoards: 'Tous les tableaux',
    groupSize_one: 'Devient {{count}} tableau',
    groupSize_other: 'Devient {{count}} tableaux',
    nothingChosen: 'Cochez au moins un tableau à importer.',
    omissionsTitle: 'Éléments non importés\u00A0:',
    omissions: {
      onlinePictures_one: '{{count}} image qui n’existe qu’en ligne',
      onlinePictures_other: '{{count}} images qui n’existent qu’en ligne',
      missingPictures_one: '{{count}} image absente ou abîmée',
      missingPictures_other: '{{count}} images absentes ou abîmées',
      onlineSounds_one: '{{count}} son qui n’existe qu’en ligne',
      onlineSounds_other: '{{count}} sons qui n’existent qu’en ligne',
      missingSounds_one: '{{count}} son absent ou abîmé',
      missingSounds_other: '{{count}} sons absents ou abîmés',
      actionButtons_one: '{{count}} bouton de saisie ou d’action',
      actionButtons_other: '{{count}} boutons de saisie ou d’action',
      hiddenButtons_one: '{{count}} bouton masqué',
      hiddenButtons_other: '{{count}} boutons masqués',
      blankButtons_one: '{{count}} bouton vide',
      blankButtons_other: '{{count}} boutons vides',
      brokenLinks_one: '{{count}} lien vers un tableau absent',
      brokenLinks_other: '{{count}} liens vers des tableaux absents',
      skippedBoards_one: '{{count}} tableau absent ou sans rien à dire',
      skippedBoards_other: '{{count}} tableaux absents ou sans rien à dire',
      shortenedTexts_one: 'La fin de {{count}} texte trop long',
      shortenedTexts_other: 'La fin de {{count}} textes trop longs',
    },
    merge: 'Fusionner',
    mergeHint: 'Les ajouter à ce que vous avez.',
    replace: 'Tout remplacer',
    replaceHint:
      'Supprimer d’abord ce que vous avez\u00A0: {{boards}} et {{buttons}}.',
    replaceEmptyHint: 'Vous n’avez encore rien à supprimer.',
    replaceSettings: 'Les réglages de parole et d’accès sont aussi remplacés.',
    confirm: 'Importer',
    done: 'Terminé',
    undo: 'Annuler l’import',
    undone: 'Import annulé',
    successTitle: 'Import terminé',
    merged: 'Ajout\u00A0: {{boards}} et {{buttons}}.',
    replaced:
      'Vous avez maintenant {{boards}} et {{buttons}}. Annuler l’import rétablit ce que vous aviez.',
    failedTitle: 'Impossible d’importer le fichier',
    failed:
      'Rien n’a été modifié. Vérifiez que le fichier est bien téléchargé et qu’il reste de la place sur l’appareil.',
    invalidTitle: 'Ce fichier n’est pas une configuration valide',
    unchanged: 'Rien n’a été modifié.',
    reasons: {
      unknownFormat: 'Ce n’est ni un fichier Sayso ni un fichier Open Board.',
      damaged: 'Il est abîmé ou incomplet. Demandez qu’on vous le renvoie.',
      unknownVersion:
        'Il vient d’une autre version de Sayso. Mettez l’appli à jour, puis réessayez.',
      invalidItem: '«\u00A0{{itemName}}\u00A0» contient une erreur.',
      brokenReference:
        '«\u00A0{{itemName}}\u00A0» a besoin d’un élément absent du fichier.',
      invalidMedia:
        'L’image ou l’enregistrement de «\u00A0{{itemName}}\u00A0» est illisible.',
      textTooLong: '«\u00A0{{itemName}}\u00A0» dépasse {{limit}} caractères.',
      itemTooLarge: 'L’un de ses éléments dépasse {{limit}} Mo.',
      archiveTooLarge: 'Une fois décompressé, il dépasse {{limit}} Mo.',
      tooManyEntries: 'Il contient plus de {{limit}} fichiers.',
      nestedTooDeeply: 'Son contenu compte plus de {{limit}} niveaux.',
      noButtons: 'Il ne contient aucun bouton utilisable par Sayso.',
    },
  },
};
