import type { Strings } from '../en';

export const media: Strings['media'] = {
  sources: {
    symbols: 'Symboles',
    camera: 'Appareil photo',
    photos: 'Photos',
    clipboard: 'Coller',
  },
  addingPicture: 'Ajout de l’image…',
  removePicture: 'Retirer l’image',
  imageFailures: {
    emptyClipboard: 'Le presse-papiers ne contient pas d’image',
    noCamera:
      'Aucun appareil photo n’est disponible. Essayez Photos ou Symboles.',
    unreadable: 'Impossible d’ouvrir cette image. Essayez-en une autre.',
    writeFailed:
      'Il n’y a plus de place pour l’image. Libérez de l’espace, puis réessayez.',
  },
  denied: {
    camera: 'Sayso n’a pas accès à l’appareil photo',
    photos: 'Sayso n’a pas accès à vos photos',
    clipboard: 'Sayso ne peut pas coller',
    imageMessage:
      'Vous pouvez l’autoriser dans les réglages de l’appareil, ou ajouter une image autrement.',
    microphone: 'Sayso n’a pas accès au micro',
    microphoneMessage:
      'Pour enregistrer votre voix, autorisez le micro dans les réglages de l’appareil. En attendant, le bouton lit son texte.',
  },
  recording: {
    title: 'Votre voix',
    limit: '10 secondes maximum',
    record: 'Enregistrer ma voix',
    recordAgain: 'Recommencer',
    stop: 'Arrêter',
    play: 'Lire',
    delete: 'Supprimer l’enregistrement',
    active: 'Enregistrement…',
    elapsed: '{{seconds}} sur 10 secondes',
    saved: 'Remplace la lecture du texte',
    savedDuration: '{{seconds}} s, remplace la lecture du texte',
    level: 'Niveau du micro',
    failed:
      'L’enregistrement a échoué. Vérifiez que le micro est libre et qu’il reste de la place.',
    tooShort:
      'C’était trop court. Lancez l’enregistrement, parlez, puis touchez Arrêter.',
  },
};
