import type { Strings } from '../en';

export const buttons: Strings['buttons'] = {
  title: 'Botones',
  pickerTitle: 'Elige un botón',
  newButton: 'Nuevo botón',
  search_one: 'Buscar en {{count}} botón',
  search_other: 'Buscar entre {{count}} botones',
  hasRecording: 'Tiene una grabación',
  empty: {
    title: 'Aún no hay botones',
    message:
      'Cada botón que crees se guarda aquí, listo para usarlo en cualquier tablero.',
  },
  noResults: {
    title: 'No hay resultados',
    message: 'Toca Nuevo botón para crear «{{query}}».',
  },
  editor: {
    editTitle: 'Editar botón',
    preview: 'Vista previa',
    text: 'Texto',
    textPlaceholder: 'Texto, por ejemplo Agua',
    speakTest: 'Escuchar',
    needsContent: 'Añade un texto o una imagen para guardar.',
    needsStop: 'Detén la grabación para guardar.',
    says: 'Dice',
    saysPlaceholder: 'Lo mismo que el texto',
    saysHint: 'Opcional. Una frase entera, o un nombre escrito como suena.',
    nextBoard: 'Abrir después',
    noNextBoard: 'Ningún tablero',
    usedOn_one:
      'Está en el tablero {{names}}. Los cambios también se verán allí.',
    usedOn_other:
      'Está en los tableros {{names}}. Los cambios se verán en todos.',
    staleRecording:
      'El texto ha cambiado, pero el botón sigue usando la grabación anterior. Grábala de nuevo o elimínala.',
  },
  silent: {
    title: 'Este botón no sonará',
    message:
      'Tiene imagen, pero nada que decir. Añade un texto, rellena «Dice» o graba tu voz para que se oiga.',
    confirm: 'Guardar igualmente',
  },
  deletion: {
    label: 'Eliminar botón',
    title: '¿Eliminar este botón?',
    unused: 'No está en ningún tablero.',
    used_one: 'Está en el tablero {{names}}. Su casilla quedará vacía.',
    used_other: 'Está en los tableros {{names}}. Sus casillas quedarán vacías.',
  },
  color: {
    label: 'Color',
    other: 'Otro color',
    invalid: 'Usa 3 o 6 cifras o letras de la A a la F, por ejemplo #FF8800.',
    names: {
      white: 'Blanco',
      yellow: 'Amarillo',
      orange: 'Naranja',
      coral: 'Coral',
      pink: 'Rosa',
      purple: 'Lila',
      lightBlue: 'Azul claro',
      turquoise: 'Turquesa',
      green: 'Verde',
      red: 'Rojo',
      darkBlue: 'Azul oscuro',
      black: 'Negro',
    },
  },
};
