import type { Strings } from '../en';

export const boards: Strings['boards'] = {
  title: 'Tableros',
  newBoard: 'Nuevo tablero',
  quickChoice: 'Elección rápida',
  templates: 'Plantillas',
  emptySlot: 'Casilla vacía',
  startChip: 'Inicio',
  modes: {
    free: 'Libre',
    firstThen: 'Primero/Después',
  },
  dataLoss:
    'No se pudieron leer algunos tableros, botones o ajustes. Sayso ha conservado el resto y una copia de la parte dañada. Si falta algo, importa tu última copia desde Ajustes.',
  empty: {
    title: 'Aún no hay tableros',
    message: 'Ofrece dos o cuatro opciones. Cada una habla al pulsarla.',
    create: 'Crear tablero',
    templates: 'O empieza con una plantilla',
  },
  menu: {
    label: 'Opciones de {{name}}',
    edit: 'Editar',
    duplicate: 'Duplicar',
    moveUp: 'Subir',
    moveDown: 'Bajar',
    lock: 'Bloquear en este tablero',
    print: 'Imprimir',
    share: 'Compartir',
  },
  copySuffix: '(copia)',
  moved: '{{name}} está ahora en la posición {{position}}',
  deletion: {
    title: '¿Eliminar «{{name}}»?',
    message:
      'Sus botones se conservan para que puedas usarlos en otros tableros.',
  },
  editor: {
    editTitle: 'Editar tablero',
    name: 'Nombre',
    namePlaceholder: 'Según sus botones',
    layout: 'Distribución',
    mode: 'Rótulos',
    slot: 'Casilla {{number}}',
    saveAndPlay: 'Guardar y abrir',
    needsButton: 'Toca una casilla para añadir un botón.',
    needsName: 'Ponle un nombre al tablero para guardarlo.',
    change: 'Cambiar botón',
    swap: 'Intercambiar con la casilla {{number}}',
    clear: 'Vaciar casilla',
    shrink: {
      title: '¿Cambiar a 2 botones?',
      message:
        'Las casillas 3 y 4 se quitarán de este tablero. Sus botones se conservan.',
      confirm: 'Cambiar',
    },
  },
};
