import type { Strings } from '../en';

export const lock: Strings['lock'] = {
  title: 'Bloqueo',
  setPasscode: 'Crear código',
  changePasscode: 'Cambiar código',
  lockNow: 'Bloquear ahora',
  unlock: 'Desbloquear',
  startBoard: 'Tablero de inicio',
  firstBoard: 'Primer tablero',
  guidanceIos:
    'El bloqueo protege tus tableros. Para que tampoco se pueda salir de Sayso, activa Acceso guiado en los ajustes de accesibilidad del dispositivo.',
  guidanceAndroid:
    'El bloqueo protege tus tableros. Para que tampoco se pueda salir de Sayso, activa Fijar aplicaciones en los ajustes de seguridad del dispositivo.',
  needsBoard: {
    title: 'Aún no hay nada que bloquear',
    message: 'Primero crea un tablero con al menos un botón.',
  },
  enter: 'Introduce el código',
  choose: 'Elige un código',
  repeat: 'Introdúcelo otra vez',
  chooseHint: 'Cuatro cifras para desbloquear.',
  mismatch: 'Los códigos no coinciden. Vuelve a empezar.',
  wrong_one: 'Código incorrecto. Queda {{count}} intento.',
  wrong_other: 'Código incorrecto. Quedan {{count}} intentos.',
  lockedOut: 'Demasiados intentos.',
  wait_one: 'Prueba de nuevo en {{count}} segundo.',
  wait_other: 'Prueba de nuevo en {{count}} segundos.',
  checkFailed: 'No se pudo comprobar el código. Inténtalo de nuevo.',
  saveFailed: 'No se pudo guardar el código. Inténtalo de nuevo.',
  saved: 'Código guardado',
  digitCount: 'Cifras introducidas: {{entered}} de 4',
  erase: 'Borrar la última cifra',
  forgot: '¿Olvidaste el código?',
  ownerPrompt: 'Confirma que este dispositivo es tuyo',
  ownerCheckFailed:
    'No se pudo comprobar el bloqueo del dispositivo. Inténtalo de nuevo.',
  noScreenLock: {
    title: 'Primero protege el dispositivo',
    message:
      'Sayso usa el bloqueo de pantalla para comprobar que eres tú. Crea un código o PIN en los ajustes del dispositivo y vuelve a tocar «¿Olvidaste el código?». Tus tableros están a salvo.',
  },
  importRefused: 'Desbloquea Sayso y vuelve a abrir el archivo.',
};
