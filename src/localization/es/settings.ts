import type { Strings } from '../en';

export const settings: Strings['settings'] = {
  title: 'Ajustes',
  accessSection: 'Acceso',
  language: {
    title: 'Idioma',
    system: 'Dispositivo',
    systemHint: 'Usa el idioma del dispositivo',
  },
  speech: {
    title: 'Voz y habla',
    voice: 'Voz',
    rate: 'Velocidad',
    pitch: 'Tono',
    automatic: 'Automática',
    automaticHint: 'Una voz en el idioma de Sayso',
    test: 'Probar',
    testVoice: 'Probar {{name}}',
    sample: '¡Hola! Esta es mi voz.',
    loading: 'Buscando voces',
    offlineOnly: 'Estas voces funcionan sin Internet.',
    noVoice: 'No hay ninguna voz instalada',
    noVoiceEffect:
      'No hay ninguna voz instalada, así que los botones sin grabación no pueden hablar.',
    installIos:
      'Para añadir una voz, abre los Ajustes del dispositivo y ve a Accesibilidad, Lectura y voz (o Contenido leído), Voces.',
    installAndroid:
      'Para añadir una voz, abre los Ajustes del dispositivo, busca «Texto a voz» e instala los datos de voz.',
  },
};
