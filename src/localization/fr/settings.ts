import type { Strings } from '../en';

export const settings: Strings['settings'] = {
  title: 'Réglages',
  accessSection: 'Accès',
  language: {
    title: 'Langue',
    system: 'Appareil',
    systemHint: 'Suit la langue de l’appareil',
  },
  speech: {
    title: 'Parole',
    voice: 'Voix',
    rate: 'Vitesse',
    pitch: 'Hauteur',
    automatic: 'Automatique',
    automaticHint: 'Une voix dans la langue de Sayso',
    test: 'Essayer',
    testVoice: 'Essayer {{name}}',
    sample: 'Bonjour\u00A0! Voici ma voix.',
    loading: 'Recherche des voix',
    offlineOnly: 'Ces voix fonctionnent sans Internet.',
    noVoice: 'Aucune voix installée',
    noVoiceEffect:
      'Aucune voix n’est installée\u00A0: les boutons sans enregistrement ne peuvent pas parler.',
    installIos:
      'Pour ajouter une voix, ouvrez les Réglages de l’appareil, puis Accessibilité, Lire et énoncer (ou Contenu énoncé), Voix.',
    installAndroid:
      'Pour ajouter une voix, ouvrez les Paramètres de l’appareil, cherchez «\u00A0Synthèse vocale\u00A0» et installez les données vocales.',
  },
};
