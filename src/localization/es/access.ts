import type { Strings } from '../en';

export const access: Strings['access'] = {
  seconds: '{{seconds}} s',
  tryIt: {
    title: 'Pruébalo',
    yes: 'Sí',
    no: 'No',
    resting: 'En pausa. Pulsa para continuar.',
  },
  touch: {
    title: 'Pulsación',
    modeLabel: 'Cuándo habla un botón',
    modes: { contact: 'Al tocar', release: 'Al soltar', hold: 'Al mantener' },
    descriptions: {
      contact: 'El botón habla en cuanto se toca.',
      release: 'Para una mano que se desliza hasta su elección y se levanta.',
      hold: 'Para una mano que roza los botones sin querer.',
    },
    instructions: {
      contact: 'Toca un botón.',
      release: 'Desliza hasta un botón y suelta.',
      hold: 'Mantén pulsado hasta llenar el anillo.',
    },
    scanningNotice:
      'El barrido está activado: en un tablero, tocar la pantalla equivale a accionar el pulsador.',
    holdTime: 'Tiempo de pulsación',
    ignoreInterval: 'Ignorar toques repetidos',
    ignoreIntervalHint: 'Un tiempo más largo ayuda si hay temblor.',
  },
  scanning: {
    title: 'Barrido',
    modes: {
      off: 'Desactivado',
      oneSwitch: 'Un pulsador',
      twoSwitches: 'Dos pulsadores',
    },
    descriptions: {
      off: 'Los botones se tocan directamente.',
      oneSwitch: 'El marcador avanza solo. El pulsador elige.',
      twoSwitches: 'Un pulsador mueve el marcador. El otro elige.',
    },
    instructions: {
      off: 'Elige uno o dos pulsadores para empezar.',
      oneSwitch: 'Toca el tablero para elegir.',
      twoSwitches: 'La mitad izquierda avanza. La derecha elige.',
    },
    keys: {
      oneSwitch:
        'El pulsador es toda la pantalla, o un pulsador Bluetooth que envíe Espacio, Intro, 1 o 2.',
      twoSwitches:
        'Para avanzar: mitad izquierda de la pantalla, Espacio o 1. Para elegir: mitad derecha, Intro o 2.',
    },
    stepTime: 'Tiempo en cada botón',
    screenReaderNotice:
      'El barrido no funciona mientras el lector de pantalla está activado.',
    systemSwitchNotice:
      '¿Ya usas Control por botón o Accesibilidad con interruptores? Deja el barrido desactivado: ya funcionan con Sayso.',
  },
  display: {
    title: 'Pantalla',
    instruction: 'Toca un botón para ver el resaltado.',
    schemeLabel: 'Colores',
    schemes: {
      standard: 'Estándar',
      blackYellow: 'Amarillo sobre negro',
      blackRed: 'Rojo sobre negro',
    },
  },
  switches: {
    finishesSpeakingFirst: {
      label: 'Terminar de hablar primero',
      hint: 'Ignora los toques hasta que acaba el sonido.',
    },
    vibratesOnPress: {
      label: 'Vibrar al pulsar',
      hint: 'Una breve vibración confirma cada elección.',
    },
    speaksScanPreview: {
      label: 'Aviso hablado',
      hint: 'Nombra cada opción con una voz distinta.',
    },
    stacksTwoButtons: {
      label: 'Apilar dos botones',
      hint: 'Uno sobre otro con la pantalla en vertical.',
    },
    hasWideGap: {
      label: 'Más separación',
      hint: 'Más espacio entre los botones.',
    },
    keepsHighlight: {
      label: 'Mantener el resaltado',
      hint: 'Se queda hasta la siguiente elección.',
    },
  },
};
