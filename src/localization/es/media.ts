import type { Strings } from '../en';

export const media: Strings['media'] = {
  sources: {
    symbols: 'Símbolos',
    camera: 'Cámara',
    photos: 'Fotos',
    clipboard: 'Pegar',
  },
  addingPicture: 'Añadiendo la imagen…',
  removePicture: 'Quitar imagen',
  imageFailures: {
    emptyClipboard: 'No hay ninguna imagen en el portapapeles',
    noCamera: 'No hay ninguna cámara disponible. Prueba con Fotos o Símbolos.',
    unreadable: 'No se pudo abrir esa imagen. Prueba con otra.',
    writeFailed:
      'No hay sitio para la imagen. Libera espacio e inténtalo de nuevo.',
  },
  denied: {
    camera: 'Sayso no puede usar la cámara',
    photos: 'Sayso no puede abrir tus fotos',
    clipboard: 'Sayso no puede pegar',
    imageMessage:
      'Puedes permitirlo en los ajustes del dispositivo o añadir una imagen de otra forma.',
    microphone: 'Sayso no puede usar el micrófono',
    microphoneMessage:
      'Para grabar tu voz, permite el micrófono en los ajustes del dispositivo. Mientras tanto, el botón lee su texto.',
  },
  recording: {
    title: 'Tu voz',
    limit: 'Hasta 10 segundos',
    record: 'Grabar',
    recordAgain: 'Grabar de nuevo',
    stop: 'Detener',
    play: 'Reproducir',
    delete: 'Eliminar grabación',
    active: 'Grabando…',
    elapsed: '{{seconds}} de 10 segundos',
    saved: 'Suena en lugar del texto',
    savedDuration: '{{seconds}} s, suena en lugar del texto',
    level: 'Nivel del micrófono',
    failed:
      'La grabación ha fallado. Comprueba que el micrófono esté libre y que quede espacio.',
    tooShort:
      'Ha sido demasiado corta. Toca Grabar, habla y luego toca Detener.',
  },
};
