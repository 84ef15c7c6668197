// The texts inside an exported workbook or audit pack.
export default {
  sheet: {
    findings: 'Hallazgos',
    answers: 'Respuestas',
    inspections: 'Inspecciones',
    rounds: 'Rondas',
    about: 'Información',
    auditTrail: 'Historial de cambios',
  },
  column: {
    reportedAt: 'Registrado',
    site: 'Sede',
    zone: 'Zona',
    item: 'Ítem',
    description: 'Descripción',
    severity: 'Gravedad',
    status: 'Estado',
    immediateAction: 'Acción inmediata',
    reporter: 'Registrado por',
    rootCause: 'Causa raíz',
    correctiveAction: 'Acción correctiva',
    responsible: 'Responsable',
    committedDate: 'Fecha de compromiso',
    isOverdue: 'Vencido',
    ageInDays: 'Días sin cerrar',
    closedAt: 'Cerrado',
    daysToClose: 'Días hasta el cierre',
    closedBy: 'Cerrado por',
    closureNotes: 'Notas de cierre',
    lastSeenOpenAt: 'Visto abierto por última vez',
    repeatOf: 'Reincidencia de',
    isReportedInPeriod: 'Registrado en el período',
    isClosedInPeriod: 'Cerrado en el período',
    reportNumber: 'Informe',
    isInspectionVoided: 'Inspección anulada',
    findingId: 'ID del hallazgo',
    inspectionId: 'ID de la inspección',
    completedAt: 'Finalizada',
    isVoided: 'Anulada',
    template: 'Plantilla',
    section: 'Sección',
    itemNumber: 'Número de ítem',
    answer: 'Respuesta',
    comment: 'Comentario',
    answeredAt: 'Respondido',
    photoCount: 'Fotos',
    stillOpenSince: 'Sigue abierto desde',
    itemId: 'ID del ítem',
    inspector: 'Inspector',
    score: 'Cumplimiento',
    compliantCount: 'Cumple',
    noncompliantCount: 'No cumple',
    notApplicableCount: 'No aplica',
    type: 'Tipo',
    templateVersion: 'Versión de la plantilla',
    equipmentId: 'ID del activo',
    remarks: 'Observaciones generales',
    startedAt: 'Iniciada',
    signerName: 'Firmada por',
    signedAt: 'Hora de firma en el informe',
    voidedAt: 'Fecha de anulación',
    voidedBy: 'Anulada por',
    voidReason: 'Motivo de la anulación',
    contentHash: 'SHA-256 del contenido firmado',
    dueDate: 'Fecha límite',
    interval: 'Frecuencia',
    roundState: 'Estado',
    completionDate: 'Fecha de realización',
    scheduleId: 'ID del programa',
    team: 'Equipo',
    fromDate: 'Desde',
    toDate: 'Hasta',
    timeZone: 'Zona horaria',
    exportedAt: 'Exportado',
    exportedBy: 'Exportado por',
    contents: 'Contenido',
    missingFileCount: 'Archivos faltantes',
    at: 'Fecha y hora',
    user: 'Integrante',
    recordType: 'Registro',
    subject: 'Ítem o hallazgo',
    action: 'Acción',
    field: 'Campo',
    oldValue: 'Antes',
    newValue: 'Después',
    receivedAt: 'Recibido por el servidor',
    recordId: 'ID del registro',
    eventId: 'ID del evento',
  },
  roundState: {
    done: 'Realizada',
    missed: 'No realizada',
    due: 'Pendiente',
  },
  recordType: {
    inspections: 'Inspección',
    answers: 'Respuesta',
    photos: 'Foto',
    voids: 'Anulación',
    findings: 'Hallazgo',
    actionPlans: 'Plan de acción',
  },
  action: {
    create: 'Creación',
    update: 'Cambio',
    delete: 'Eliminación',
    complete: 'Firma',
    second_completion: 'Segunda firma',
    still_open: 'Sigue abierto',
    conflict: 'Cambio no conservado',
    refuse: 'Cambio no aceptado',
  },
  field: {
    contentHash: 'SHA-256 del contenido firmado',
    signedContent: 'Contenido firmado',
    sha256: 'SHA-256 de la foto',
    originalPhotoId: 'Foto original',
    reopenCount: 'Veces reabierto',
    responsibleUserId: 'Integrante responsable',
    closedBy: 'Cerrado por',
    reason: 'Motivo',
    errorCode: 'Código del motivo',
    inspectionId: 'ID de la inspección',
  },
  contents: {
    workbook:
      'Inspecciones finalizadas en el período y hallazgos que estuvieron sin cerrar en algún momento de este o que lo están ahora. Los estados y los días corresponden al momento de la exportación.',
    auditPack:
      'Inspecciones finalizadas en el período y hallazgos que estuvieron sin cerrar en algún momento de este. Los estados y los días corresponden al momento de la exportación.',
  },
  access: {
    supervisor: 'Abarca el trabajo de todo el equipo.',
    inspector:
      'Solo abarca las inspecciones de quien lo exportó y los hallazgos que registró o de los que es responsable.',
  },
  // ASCII only, so that every ZIP tool shows the same names.
  path: {
    inspections: 'Inspecciones',
    findings: 'Hallazgos',
    voided: 'ANULADA',
    report: 'Informe.pdf',
    signature: 'Firma.png',
    signedContent: 'Contenido-firmado.json',
    photo: 'Foto',
    closurePhoto: 'Foto-de-cierre',
    awaitedPhoto: 'Foto-pendiente',
    unsignedPhoto: 'Foto-sin-firmar',
    workbook: 'Hallazgos-y-respuestas.xlsx',
    auditTrail: 'Historial-de-cambios.xlsx',
    missingFiles: 'ARCHIVOS-FALTANTES.txt',
    readme: 'LEAME.txt',
  },
  fileName: {
    workbook: 'Hallazgos',
    auditPack: 'Auditoría',
  },
  missingFiles: {
    damaged:
      'Estos archivos se subieron, pero el servidor los perdió o sus copias están dañadas. Pida a quien administra el servidor que los restaure desde una copia de seguridad y luego cree un paquete nuevo.',
    notUploaded:
      'Estos archivos aún no se habían subido cuando se creó este paquete. Un paquete nuevo los incluirá cuando los teléfonos que los tienen se sincronicen. Un informe se sube después de que su inspector lo abre por primera vez.',
  },
  voidedReport:
    'El paquete no incluye el PDF de una inspección anulada, para que no se confunda con un informe válido. Esta carpeta contiene lo que se firmó, que también puede leer aquí:',
  readme: {
    title: 'Paquete de auditoría de Rondalog',
    guide: `Hallazgos-y-respuestas.xlsx
  Hallazgos con sus planes de acción, respuestas e inspecciones. Empiece aquí.
Historial-de-cambios.xlsx
  Quién cambió qué y cuándo, en cada inspección y hallazgo.
Inspecciones
  Una carpeta por inspección, con su informe, la firma, las fotos y exactamente lo que se firmó. El nombre de la carpeta lleva los últimos 6 caracteres del número de informe. Cada foto con marcas tiene su original al lado.
  Una Foto-sin-firmar se agregó en otro teléfono y no forma parte del informe firmado.
  ANULADA indica que un supervisor anuló la inspección. ANULADA.txt reemplaza su informe e indica el motivo.
Hallazgos
  Fotos de cierre y otras fotos que no están en ninguna de esas inspecciones. El nombre de cada carpeta termina con el inicio del ID del hallazgo.
Logos
  Los logos que aparecen en los informes.
ARCHIVOS-FALTANTES.txt
  Los archivos que aún no se habían subido o están dañados, si los hay.
SHA256SUMS
  El SHA-256 de todos los demás archivos. El de Contenido-firmado.json también figura en su informe.
  Compruébelos todos en Linux con: sha256sum -c SHA256SUMS
  En macOS: shasum -a 256 -c SHA256SUMS
  Para un archivo en Windows: certutil -hashfile Contenido-firmado.json SHA256`,
  },
};
