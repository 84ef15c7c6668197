export default {
  title: 'Sincronización',
  statusLabel: 'Estado de la sincronización: {{status}}',
  status: {
    synced: 'Al día',
    syncing: 'Sincronizando',
    waiting: 'Por enviar',
    offline: 'Sin conexión',
    unreachable: 'Sin sincronizar',
    failed: 'Por revisar',
  },
  headline: {
    synced: 'Todo está sincronizado',
    syncing: 'Sincronizando',
    waiting: 'Su trabajo está guardado en este teléfono',
    offline: 'No hay nada por enviar',
    unreachable: 'La última sincronización no terminó',
    failed: 'Hay trabajo que debe revisar',
  },
  lastSync: 'Última sincronización: {{time}}',
  neverSynced: 'Este teléfono aún no se ha sincronizado',
  syncNow: 'Sincronizar ahora',
  offline: 'No hay conexión. Rondalog se sincronizará en cuanto vuelva la red.',
  failed: '{{reason}} Su trabajo está guardado en este teléfono.',
  clockAhead:
    'En la última sincronización, el reloj de este teléfono estaba adelantado {{duration}}. Los informes llevan la hora del teléfono, así que active la fecha y hora automáticas en Configuración.',
  clockBehind:
    'En la última sincronización, el reloj de este teléfono estaba atrasado {{duration}}. Los informes llevan la hora del teléfono, así que active la fecha y hora automáticas en Configuración.',

  progress: {
    start: 'Conectando con el servidor…',
    push: 'Enviando sus cambios…',
    pull: 'Recibiendo los cambios de su equipo…',
    upload_zero: 'Subiendo archivos…',
    upload_one: 'Subiendo: falta {{count}} archivo',
    upload_many: 'Subiendo: faltan {{count}} de archivos',
    upload_other: 'Subiendo: faltan {{count}} archivos',
  },
  first: {
    title: 'Recibiendo el trabajo de su equipo…',
    received_zero: 'La primera vez puede tardar unos minutos.',
    received_one: '{{count}} cambio recibido',
    received_many: '{{count, number}} de cambios recibidos',
    received_other: '{{count, number}} cambios recibidos',
    pending: 'El trabajo de su equipo aún no está en este teléfono.',
  },

  waiting: 'Por enviar',
  nothingQueued: 'Todo el trabajo que guardó ya está en el servidor de su equipo.',
  queued: {
    inspections_one: '{{count}} inspección',
    inspections_many: '{{count}} de inspecciones',
    inspections_other: '{{count}} inspecciones',
    voids_one: '{{count}} inspección anulada',
    voids_many: '{{count}} de inspecciones anuladas',
    voids_other: '{{count}} inspecciones anuladas',
    answers_one: '{{count}} respuesta',
    answers_many: '{{count}} de respuestas',
    answers_other: '{{count}} respuestas',
    findings_one: '{{count}} hallazgo',
    findings_many: '{{count}} de hallazgos',
    findings_other: '{{count}} hallazgos',
    actionPlans_one: '{{count}} plan de acción',
    actionPlans_many: '{{count}} de planes de acción',
    actionPlans_other: '{{count}} planes de acción',
    sites_one: '{{count}} sede',
    sites_many: '{{count}} de sedes',
    sites_other: '{{count}} sedes',
    zones_one: '{{count}} zona',
    zones_many: '{{count}} de zonas',
    zones_other: '{{count}} zonas',
    templates_one: '{{count}} plantilla',
    templates_many: '{{count}} de plantillas',
    templates_other: '{{count}} plantillas',
    schedules_one: '{{count}} programa',
    schedules_many: '{{count}} de programas',
    schedules_other: '{{count}} programas',
    photos_one: '{{count}} foto quitada',
    photos_many: '{{count}} de fotos quitadas',
    photos_other: '{{count}} fotos quitadas',
    photo_one: '{{count}} foto',
    photo_many: '{{count}} de fotos',
    photo_other: '{{count}} fotos',
    signature_one: '{{count}} firma',
    signature_many: '{{count}} de firmas',
    signature_other: '{{count}} firmas',
    report_one: '{{count}} informe en PDF',
    report_many: '{{count}} de informes en PDF',
    report_other: '{{count}} informes en PDF',
    history: 'El historial de sus cambios',
  },
  delayedUploads_one: 'No se pudo subir un archivo. Rondalog lo reintentará automáticamente.',
  delayedUploads_many:
    'No se pudieron subir {{count}} de archivos. Rondalog lo reintentará automáticamente.',
  delayedUploads_other:
    'No se pudieron subir {{count}} archivos. Rondalog lo reintentará automáticamente.',

  problems: 'Por revisar',
  review: 'Revisar',
  problemType: {
    refusal: 'No se aceptó',
    failure: 'Error al subir',
    conflict: 'Cambió en otro teléfono',
  },
  subject: {
    inspections: 'Inspección',
    voids: 'Inspección anulada',
    findings: 'Hallazgo',
    sites: 'Sede',
    zones: 'Zona',
    templates: 'Plantilla',
    schedules: 'Programa',
    auditEvents: 'Registro del historial',
  },
  failedFiles: 'Sin subir: {{files}}.',
  reason: {
    outdated:
      'Se conservó un cambio posterior de otro teléfono. Si el suyo es el correcto, ingréselo de nuevo.',
    inspection_completed:
      'Se firmó antes en otro teléfono, así que estos cambios no constan en el informe.',
    inspection_deleted:
      'Este borrador se eliminó en otro teléfono, así que sus cambios no se conservaron.',
    second_completion:
      'También se firmó en otro teléfono; ese informe llegó primero y es el válido. La versión que usted firmó se conserva en el historial de la inspección. Si ya compartió su PDF, vuelva a compartir el informe.',
    second_void:
      'Se anuló primero en otro teléfono, y ese motivo es el que figura en el informe. El suyo se conserva en el historial de la inspección.',
    not_voider:
      'El servidor perdió esta anulación al restaurarse una copia de seguridad. Volverá cuando sincronice el supervisor que la hizo. Si no puede, descártela y pida a un supervisor que anule la inspección de nuevo.',
    finding_closed:
      'Un supervisor cerró este hallazgo antes de que llegaran los cambios que usted hizo.',
    finding_deleted:
      'Este hallazgo se eliminó en otro teléfono, así que sus cambios no se conservaron.',
    finding_protected:
      'No se eliminó porque ya se empezó a trabajar en él o consta en un informe firmado.',
    markup_discarded:
      'No se conservaron sus marcas en una foto. En otro teléfono ya se había quitado la foto, firmado el informe o cerrado el hallazgo.',
    photo_protected:
      'La foto no se quitó porque consta en un informe firmado o en un hallazgo cerrado.',
    location_referenced: 'Se archivó en lugar de eliminarse porque tiene inspecciones o hallazgos.',
    close_forbidden: 'Solo un supervisor puede cerrar un hallazgo. Pídale a uno que lo cierre.',
    reopen_forbidden: 'Solo un supervisor puede reabrir un hallazgo. Pídale a uno que lo reabra.',
    closure_incomplete: 'Para cerrar un hallazgo se necesitan las notas de cierre.',
    not_reporter: 'Un hallazgo solo lo puede eliminar quien lo registró o un supervisor.',
    not_inspector: 'Solo quien realiza esta inspección puede modificarla.',
    supervisor_required:
      'Solo un supervisor puede modificar una plantilla o un programa, o anular una inspección. Pídale a uno que haga este cambio.',
    forbidden: 'Su cuenta no tiene permiso para hacer esto. Consulte a un supervisor.',
    invalid_record: 'Contiene un dato no válido. Corríjalo si puede o avise a un supervisor.',
    unsupported_format:
      'El servidor es más antiguo que esta app. Pida a un supervisor que gestione su actualización e inténtelo de nuevo.',
    payload_too_large: 'Es demasiado grande para el servidor. Avise a un supervisor.',
    file_missing: 'El archivo ya no está en este teléfono. Si era una foto, tómela de nuevo.',
    invalid_file: 'El archivo está dañado. Si es una foto, tómela de nuevo.',
  },
  otherReason: {
    refusal: 'El servidor no aceptó el cambio. Inténtelo de nuevo o avise a un supervisor.',
    failure: 'Fallaron varios intentos. Inténtelo de nuevo donde haya mejor señal.',
    conflict: 'Se conservó un cambio de otro teléfono.',
  },
  field: {
    name: 'Nombre',
    active: 'En uso',
    deleted: 'Se eliminó',
    photoRemoved: 'Foto quitada',
    representativeSignature: 'Firma del representante',
  },
  itemComment: 'Comentario de «{{title}}»',
  localValue: 'Su versión',
  serverValue: 'Se conservó',
  emptyValue: '(en blanco)',
  moreChanges: 'Ver más ({{count}})',
  open: 'Abrir',
  tryAgain: 'Reintentar',
  keep: 'Conservar',

  discardTitle: '¿Descartar para siempre?',
  discardMessage: {
    changes:
      'Se perderán sus cambios en «{{name}}». Este teléfono mostrará la versión de su equipo.',
    inspections:
      'Se perderá todo lo de «{{name}}» que su equipo aún no tenga: respuestas, fotos, firma e informe.',
    findings:
      'Se perderá todo lo del hallazgo «{{name}}» que su equipo aún no tenga: texto, fotos y plan de acción.',
    schedules: 'El programa de «{{name}}» se quitará de este teléfono.',
    voids:
      'Este teléfono dejará de mostrar «{{name}}» como anulada, salvo que un supervisor la haya anulado.',
    record:
      '«{{name}}» se quitará de este teléfono. Si su equipo tiene una versión, se recuperará esa.',
    files:
      'Estos archivos de «{{name}}» nunca llegarán a su equipo. No se puede crear un informe al que le falte una foto.',
  },
  dismissTitle: '¿Cerrar este aviso?',
  dismissMessage: 'Su versión dejará de mostrarse. Anote antes lo que aún necesite.',
};
