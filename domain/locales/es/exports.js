export default {
  title: 'Exportar',
  typeLabel: 'Qué exportar',
  type: { workbook: 'Hoja de cálculo', auditPack: 'Paquete de auditoría' },
  description: {
    workbook:
      'Un archivo de Excel con los hallazgos y sus planes de acción, las inspecciones y todas las respuestas.',
    auditPack:
      'Un archivo ZIP para una auditoría, con los informes, las fotos, las firmas, la hoja de cálculo y el historial de cambios. Puede ser grande; conviene usar Wi-Fi.',
  },
  dateRange: 'Del {{fromDate}} al {{toDate}}',
  ownWorkOnly:
    'Se exportan sus propias inspecciones y los hallazgos que usted registró o de los que es responsable.',
  offline: 'No hay conexión. Se necesita una red para exportar.',
  export: 'Exportar',
  exportAnyway: 'Exportar así',

  stage: {
    syncing: 'Sincronizando…',
    preparing: 'Preparando la exportación…',
    downloading: 'Descargando…',
  },
  fileSize: '{{size, number}}\u00A0{{symbol}}',
  downloadedSize: '{{size}} de unos {{total}}',
  keepOpen: 'Mantenga Rondalog abierto hasta que termine.',

  ready: 'Listo para compartir',
  inspectionCount_one: '{{count}}\u00A0inspección',
  inspectionCount_many: '{{count, number}}\u00A0de inspecciones',
  inspectionCount_other: '{{count, number}}\u00A0inspecciones',
  findingCount_one: '{{count}}\u00A0hallazgo',
  findingCount_many: '{{count, number}}\u00A0de hallazgos',
  findingCount_other: '{{count, number}}\u00A0hallazgos',
  missingFiles_one:
    'Falta {{count}} archivo, probablemente porque aún no se ha subido. El paquete indica cuál.',
  missingFiles_many:
    'Faltan {{count, number}} de archivos, probablemente porque aún no se han subido. El paquete indica cuáles.',
  missingFiles_other:
    'Faltan {{count, number}} archivos, probablemente porque aún no se han subido. El paquete indica cuáles.',
  unsentWorkOmitted: 'El trabajo que este teléfono no ha enviado no está en la exportación.',

  empty: 'No se registró nada en este período. Elija otro período u otra sede.',
  unsentWork: 'Este teléfono aún tiene trabajo sin enviar.',
  unsentWorkExplanation: 'La exportación no lo incluiría. Abra Sincronización para ver qué falta.',
  failed: 'No se pudo exportar.',
  storageLow:
    'El teléfono necesita {{size}} más de espacio. Libere espacio, o elija una sola sede o un período más corto.',
  error: {
    export_too_large:
      'Es demasiado para una sola exportación. Elija una sola sede o un período más corto.',
    export_unknown_site:
      'Esta sede aún no ha llegado al servidor. Abra Sincronización para ver por qué.',
    too_many_exports: 'Tiene otras exportaciones en curso. Inténtelo de nuevo en unos minutos.',
    not_found:
      'Para exportar se necesita el servidor de Rondalog, y esta aplicación no está conectada a uno que lo permita.',
    download_interrupted:
      'La descarga se detuvo antes de terminar y no se guardó nada. Revise su conexión e inténtelo de nuevo. Si se repite, avise a quien administra el servidor.',
  },
};
