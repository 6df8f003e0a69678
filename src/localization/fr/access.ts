import type { Strings } from '../en';

export const access: Strings['access'] = {
  seconds: '{{seconds}} s',
  tryIt: {
    title: 'Essayez',
    yes: 'Oui',
    no: 'Non',
    resting: 'En pause. Appuyez pour reprendre.',
  },
  touch: {
    title: 'Toucher',
    modeLabel: 'Quand un bouton parle',
    modes: {
      contact: 'Au contact',
      release: 'Au relâchement',
      hold: 'Après un appui long',
    },
    descriptions: {
      contact: 'Le bouton parle dès qu’on le touche.',
      release: 'Pour une main qui glisse vers son choix, puis se lève.',
      hold: 'Pour une main qui effleure les boutons sans le vouloir.',
    },
    instructions: {
      contact: 'Touchez un bouton.',
      release: 'Glissez vers un bouton, puis relâchez.',
      hold: 'Appuyez jusqu’à remplir l’anneau.',
    },
    scanningNotice:
      'Le défilement est activé : sur un tableau, toucher l’écran revient à appuyer sur le contacteur.',
    holdTime: 'Durée d’appui',
    ignoreInterval: 'Ignorer les appuis répétés',
    ignoreIntervalHint: 'Un délai plus long aide en cas de tremblements.',
  },
  scanning: {
    title: 'Défilement',
    modes: {
      off: 'Désactivé',
      oneSwitch: 'Un contacteur',
      twoSwitches: 'Deux contacteurs',
    },
    descriptions: {
      off: 'On touche directement les boutons.',
      oneSwitch: 'Le repère avance tout seul. Le contacteur valide.',
      twoSwitches: 'Un contacteur fait avancer le repère. L’autre valide.',
    },
    instructions: {
      off: 'Choisissez un ou deux contacteurs.',
      oneSwitch: 'Touchez le tableau pour valider.',
      twoSwitches: 'À gauche pour avancer, à droite pour valider.',
    },
    keys: {
      oneSwitch:
        'Tout l’écran sert de contacteur. Un contacteur Bluetooth qui envoie Espace, Entrée, 1 ou 2 convient aussi.',
      twoSwitches:
        'Pour avancer : moitié gauche de l’écran, Espace ou 1. Pour valider : moitié droite, Entrée ou 2.',
    },
    stepTime: 'Temps sur chaque bouton',
    screenReaderNotice:
      'Le défilement reste désactivé tant que le lecteur d’écran est actif.',
    systemSwitchNotice:
      'Vous utilisez déjà Contrôle de sélection ou Switch Access ? Laissez le défilement désactivé : ils fonctionnent tels quels avec Sayso.',
  },
  display: {
    title: 'Affichage',
    instruction: 'Touchez un bouton pour voir le contour.',
    schemeLabel: 'Couleurs',
    schemes: {
      standard: 'Standard',
      blackYellow: 'Jaune sur noir',
      blackRed: 'Rouge sur noir',
    },
  },
  switches: {
    finishesSpeakingFirst: {
      label: 'Finir de parler d’abord',
      hint: 'Ignore les appuis jusqu’à la fin du son.',
    },
    vibratesOnPress: {
      label: 'Vibrer à l’appui',
      hint: 'Une brève vibration confirme chaque choix.',
    },
    speaksScanPreview: {
      label: 'Annonce vocale',
      hint: 'Annonce chaque choix d’une voix différente.',
    },
    stacksTwoButtons: {
      label: 'Empiler deux boutons',
      hint: 'L’un au-dessus de l’autre quand l’écran est vertical.',
    },
    hasWideGap: {
      label: 'Écart plus large',
      hint: 'Plus d’espace entre les boutons.',
    },
    keepsHighlight: {
      label: 'Garder le contour',
      hint: 'Il reste jusqu’au choix suivant.',
    },
  },
};
