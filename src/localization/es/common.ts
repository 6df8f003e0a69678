import type { Strings } from '../en';

export const common: Strings['common'] = {
  back: 'Atrás',
  cancel: 'Cancelar',
  save: 'Guardar',
  delete: 'Eliminar',
  ok: 'Aceptar',
  notNow: 'Ahora no',
  openSettings: 'Abrir ajustes',
  clearSearch: 'Borrar búsqueda',
  search: 'Buscar',
  noMatches: 'No hay nada con ese nombre.',
  openSettingsFailed:
    'No se pudieron abrir los ajustes. Ábrelos desde la pantalla de inicio.',
  picture: 'Imagen',
  saveFailed:
    'No se pudo guardar. Libera espacio en el dispositivo e inténtalo de nuevo.',
  boardCount_one: '{{count}} tablero',
  boardCount_other: '{{count}} tableros',
  buttonCount_one: '{{count}} botón',
  buttonCount_other: '{{count}} botones',
  nameListOverflow_one: '{{names}} y {{count}} más',
  nameListOverflow_other: '{{names}} y {{count}} más',
  quotedName: '«{{name}}»',
  captions: {
    first: 'Primero',
    then: 'Después',
    finally: 'Por último',
  },
  discard: {
    title: '¿Descartar los cambios?',
    message: 'Los cambios que has hecho no se han guardado.',
    confirm: 'Descartar',
    cancel: 'Seguir editando',
  },
  recovery: {
    title: 'Algo ha salido mal',
    message: 'Tus tableros y botones están a salvo.',
    retry: 'Reintentar',
  },
};
