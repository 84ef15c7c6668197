export default {
  title: 'Programas',
  all: 'Todos los programas',
  new: 'Nuevo programa',
  edit: 'Editar programa',
  search: 'Buscar programas',
  mine: 'Asignados a mí',
  empty: {
    supervisor: 'Aún no hay programas. Toque «Nuevo programa» para crear una inspección periódica.',
    inspector: 'Aún no hay programas. Un supervisor puede programar inspecciones periódicas.',
  },
  noneAssigned: 'No tiene programas. Desmarque «Asignados a mí» para ver los de su equipo.',

  ownRounds: 'Sus rondas pendientes ({{roundCount}})',
  teamRounds: 'Rondas pendientes del equipo ({{roundCount}})',
  nothingDue: 'No hay rondas pendientes.',
  pausedCount_one: '{{count}} programa está en pausa.',
  pausedCount_many: '{{count}} de programas están en pausa.',
  pausedCount_other: '{{count}} programas están en pausa.',

  dueOn: 'Vence: {{date}}',
  nextOn: 'Próxima: {{date}}',
  missedRound: 'Ronda anterior no realizada ({{date}})',
  paused: 'En pausa',
  pauseReason: {
    siteArchived: 'La sede está archivada.',
    siteDeleted: 'La sede se eliminó.',
    zoneArchived: 'La zona está archivada.',
    zoneDeleted: 'La zona se eliminó.',
    templateInactive: 'La plantilla está inactiva.',
    inspectorInactive: 'La cuenta del inspector está desactivada.',
  },

  interval: 'Frecuencia',
  intervals: {
    daily: 'Diaria',
    weekdays: 'De lunes a viernes',
    weekly: 'Semanal',
    monthly: 'Mensual',
    quarterly: 'Trimestral',
    yearly: 'Anual',
  },
  window: {
    daily: 'Cada ronda debe firmarse en su día.',
    weekdays:
      'Cada ronda debe firmarse en su día. La del viernes puede hacerse con retraso, hasta el domingo.',
    early:
      'Una ronda se abre {{dayCount}} días antes de su fecha límite. Queda como no realizada si no se firma antes de que se abra la siguiente.',
  },
  firstDueDate: 'Primera fecha límite',
  chooseInspector: 'Elija un inspector',
  chooseInterval: 'Elija la frecuencia',
  inspectorRequired: 'Elija un inspector.',
  intervalRequired: 'Elija la frecuencia.',
  firstDueDatePast: 'Elija hoy o una fecha posterior para empezar.',
  checkFields: 'Revise los campos marcados.',
  restartWarning:
    'Este cambio reinicia el programa. Las rondas anteriores a hoy siguen contando como realizadas o no realizadas.',

  recentRounds: 'Rondas recientes',
  roundState: {
    done: 'Realizada',
    late: 'Realizada tarde',
    missed: 'No realizada',
    due: 'Pendiente',
  },

  delete: 'Eliminar programa',
  deleteTitle: '¿Eliminar este programa?',
  deleteMessage:
    'El programa no tendrá más rondas pendientes en {{zoneName}}. Las anteriores a hoy siguen contando como realizadas o no realizadas.',
};
