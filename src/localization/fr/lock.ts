import type { Strings } from '../en';

export const lock: Strings['lock'] = {
  title: 'Verrouillage',
  setPasscode: 'Choisir un code',
  changePasscode: 'Changer le code',
  lockNow: 'Verrouiller',
  unlock: 'Déverrouiller',
  startBoard: 'Tableau de départ',
  firstBoard: 'Premier tableau',
  guidanceIos:
    'Le verrouillage protège vos tableaux. Pour empêcher aussi de quitter Sayso, activez l’Accès guidé dans les réglages d’accessibilité de l’appareil.',
  guidanceAndroid:
    'Le verrouillage protège vos tableaux. Pour empêcher aussi de quitter Sayso, activez l’épinglage d’application dans les paramètres de sécurité de l’appareil.',
  needsBoard: {
    title: 'Rien à verrouiller',
    message: 'Créez d’abord un tableau avec au moins un bouton.',
  },
  enter: 'Saisissez le code',
  choose: 'Choisissez un code',
  repeat: 'Saisissez-le à nouveau',
  chooseHint: 'Quatre chiffres pour déverrouiller.',
  mismatch: 'Les deux codes sont différents. Recommencez.',
  wrong_one: 'Code incorrect. Il reste {{count}} essai.',
  wrong_other: 'Code incorrect. Il reste {{count}} essais.',
  lockedOut: 'Trop d’essais.',
  wait_one: 'Réessayez dans {{count}} seconde.',
  wait_other: 'Réessayez dans {{count}} secondes.',
  checkFailed: 'Impossible de vérifier le code. Réessayez.',
  saveFailed: 'Impossible d’enregistrer le code. Réessayez.',
  saved: 'Code enregistré',
  digitCount: 'Chiffres saisis\u00A0: {{entered}} sur 4',
  erase: 'Effacer le dernier chiffre',
  forgot: 'Code oublié\u00A0?',
  ownerPrompt: 'Confirmez qu’il s’agit de votre appareil',
  ownerCheckFailed:
    'Impossible de vérifier le verrouillage de l’appareil. Réessayez.',
  noScreenLock: {
    title: 'Protégez d’abord l’appareil',
    message:
      'Sayso utilise le verrouillage de l’appareil pour vérifier que c’est bien vous. Choisissez un code dans les réglages de l’appareil, puis revenez toucher «\u00A0Code oublié\u00A0?\u00A0». Vos tableaux sont intacts.',
  },
  importRefused: 'Déverrouillez Sayso, puis rouvrez le fichier.',
};
