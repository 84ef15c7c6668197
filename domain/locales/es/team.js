export default {
  title: 'Equipo',
  search: 'Buscar integrantes',
  empty: 'Agregue a sus colegas para que puedan iniciar sesión e inspeccionar.',
  offline: 'No hay conexión. Conéctese para hacer cambios en el equipo.',
  ownName: '{{name}} (usted)',

  add: 'Agregar integrante',
  name: 'Nombre',
  addExplanation:
    'Le enviaremos un correo con las instrucciones de acceso. Revise la dirección: con ella iniciará sesión y no se puede cambiar en la app.',
  addAndEmail: 'Agregar y enviar correo',
  added: 'Se agregó al equipo. Pronto recibirá un correo con las instrucciones de acceso.',

  member: 'Integrante',
  memberMissing: 'Esta persona ya no figura en este teléfono. Vuelva a Equipo.',
  activity: 'Actividad',
  lastSync: 'Última sincronización: {{time}}',
  neverSynced: 'Aún no ha sincronizado',
  checkingLastSync: 'Consultando…',
  lastSyncUnknown: 'Sin datos hasta conectar con el servidor',

  rename: 'Cambiar nombre',
  renameTitle: 'Cambiar el nombre',
  renameEffect: 'Los informes ya firmados conservan el nombre anterior.',

  role: 'Rol',
  roles: {
    inspector: {
      description: 'Realiza y firma sus propias inspecciones, y da seguimiento a los hallazgos.',
      assign: 'Cambiar a inspector',
      question: '¿Asignar el rol de inspector?',
      effect:
        '{{name}} solo verá sus propias inspecciones y ya no podrá cerrar hallazgos ni administrar las plantillas y el equipo.',
    },
    supervisor: {
      description:
        'Inspecciona, ve todas las inspecciones, cierra hallazgos y administra las plantillas y el equipo.',
      assign: 'Cambiar a supervisor',
      question: '¿Asignar el rol de supervisor?',
      effect:
        '{{name}} verá todas las inspecciones y podrá cerrar hallazgos y administrar las plantillas y el equipo.',
    },
  },
  ownDemotion:
    'Solo verá sus propias inspecciones y perderá de inmediato el acceso a Plantillas y Equipo. Solo otro supervisor podrá deshacerlo.',

  deactivate: 'Desactivar',
  deactivateTitle: '¿Desactivar esta cuenta?',
  deactivateMessage:
    '{{lastSync}}. El trabajo sin enviar quedará en su teléfono hasta que se reactive la cuenta.\n\nSe cerrarán todas las sesiones de {{name}} y perderá sus llaves de acceso. El equipo conserva el trabajo ya sincronizado.',
  ownDeactivation: 'Solo otro supervisor puede desactivar su cuenta.',
  deactivated: 'Cuenta desactivada',
  deactivatedNotice:
    'Cuenta desactivada. Cuando se reactive, la persona iniciará sesión con un código y se enviará el trabajo pendiente de su teléfono.',
  reactivate: 'Reactivar',
};
