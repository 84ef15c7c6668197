export default {
  action: 'Importar',
  title: 'Importar una lista',
  defaultSection: 'General',

  file: {
    heading: 'Desde un archivo',
    hint: 'Un libro de Excel (.xlsx) o un archivo CSV de hasta {{maxMegabytes}} MB. Úselo tal como está: los títulos, los encabezados y las firmas se omiten automáticamente.',
    choose: 'Elegir archivo',
    chooseAnother: 'Elegir otro archivo o pegar',
    offline: 'Sin conexión no se puede importar un archivo, pero puede pegar sus celdas abajo.',
    pasteInstead: 'También puede volver y pegar las celdas, lo cual funciona sin conexión.',
  },

  paste: {
    heading: 'O pegue la lista',
    hint: 'Copie celdas de una hoja de cálculo o una lista con un ítem por línea. Funciona sin conexión.',
    label: 'Líneas o celdas',
    placeholder: 'Incendios:\nLas salidas están despejadas\nLos extintores están cargados',
    source: 'Texto pegado',
    preview: 'Revisar texto pegado',
    edit: 'Editar el texto',
    clear: 'Borrar texto',
    clearTitle: '¿Borrar el texto?',
    clearMessage: 'Se quitará todo lo que pegó o escribió aquí.',
  },

  preview: {
    title: 'Vista previa',
    sheet: 'Hoja {{number}} de {{total}}',
    sectionCount_one: '{{count}} sección',
    sectionCount_many: '{{count, number}} de secciones',
    sectionCount_other: '{{count, number}} secciones',
    skippedCount_one: '{{count}} fila omitida',
    skippedCount_many: '{{count, number}} de filas omitidas',
    skippedCount_other: '{{count, number}} filas omitidas',
    view: 'Filas que se muestran',
    items: 'Ítems ({{total, number}})',
    skipped: 'Omitidas ({{total, number}})',
    empty: {
      items: 'No se encontraron ítems. Pruebe otra hoja o columna, o restaure filas omitidas.',
      skipped: 'No se omitió ninguna fila.',
    },
    tooLong_one:
      'La fila {{rowNumber}} se omite porque un ítem admite hasta {{maxTextLength}} caracteres. Para conservarla, restáurela en Omitidas y acórtela en el editor.',
    tooLong_many:
      'Se omiten {{count, number}} de filas, a partir de la fila {{rowNumber}}, porque un ítem admite hasta {{maxTextLength}} caracteres. Para conservarlas, restáurelas en Omitidas y acórtelas en el editor.',
    tooLong_other:
      'Se omiten {{count, number}} filas, a partir de la fila {{rowNumber}}, porque un ítem admite hasta {{maxTextLength}} caracteres. Para conservarlas, restáurelas en Omitidas y acórtelas en el editor.',
    undo: 'Deshacer el último cambio de fila',
    discardMessage: 'Se perderán sus cambios en las filas. Para conservarlos, abra el editor.',
    finish: 'Abrir en el editor',
  },

  blockers: {
    noItems: 'Una plantilla necesita al menos un ítem.',
    tooManyItems:
      'Una plantilla admite hasta {{maxItemCount, number}} ítems. Omita algunos o importe la lista por partes.',
  },

  columns: {
    show: 'Cambiar columnas',
    hide: 'Ocultar columnas',
    none: 'Ninguna columna',
    unnamed: 'Columna {{letters}}',
    roles: {
      text: 'Qué verificar',
      section: 'Sección',
      guidance: 'Indicaciones',
      required: 'Obligatorio',
      photoRequired: 'Foto obligatoria',
    },
  },

  rows: {
    number: 'Fila {{rowNumber}}',
    restore: 'Restaurar como ítem',
    change: { item: 'Usar como ítem', section: 'Usar como sección', skipped: 'Omitir fila' },
    changed: {
      item: 'La fila {{rowNumber}} ahora es un ítem',
      section: 'La fila {{rowNumber}} ahora es una sección',
      skipped: 'La fila {{rowNumber}} ahora se omite',
    },
  },

  skipReasons: {
    title: 'Título de la lista',
    aboveTable: 'Antes de la tabla',
    header: 'Encabezados de columna',
    formField: 'Campo para llenar o firmar',
    noText: 'Sin texto en la columna de ítems',
    note: 'Nota o instrucción',
    emptySection: 'Sección sin ítems',
    belowTable: 'Después de la tabla',
    textTooLong: 'Más de {{maxTextLength}} caracteres',
    userChoice: 'Omitida por usted',
  },

  refusals: {
    import_old_format:
      'Este archivo tiene un formato antiguo de Office, como .xls. Ábralo, guárdelo como libro de Excel (.xlsx) y elija el archivo nuevo.',
    import_pdf:
      'Este archivo es un PDF, que no tiene celdas. Elija la hoja de cálculo con la que se creó, o copie su texto y péguelo.',
    import_password_protected:
      'Este libro está protegido con contraseña. Guarde una copia sin contraseña y elija esa copia.',
    import_unsupported_format:
      'Este archivo no es un libro de Excel ni un CSV. Guárdelo o expórtelo como .xlsx, o copie su texto y péguelo.',
    import_damaged:
      'Este libro está dañado o incompleto. Descárguelo de nuevo, o ábralo y guarde otra copia como .xlsx.',
    import_unclosed_quote:
      'Este CSV tiene unas comillas (") sin cerrar, por lo que no se distinguen sus filas. Ciérrelas o quítelas, o guarde el archivo como .xlsx.',
    import_empty: 'Este archivo está vacío. Elija el que contiene su lista.',
    import_not_utf8:
      'Este CSV no está guardado como UTF-8, por lo que las tildes y las eñes se dañarían. Guárdelo como «CSV UTF-8» o como .xlsx y elija el archivo nuevo.',
    payload_too_large:
      'Este archivo pesa más de {{maxMegabytes}} MB. Guarde una copia sin imágenes ni otras hojas, o copie sus celdas y péguelas.',
    import_content_too_large:
      'Este archivo tiene demasiados datos: los límites son {{maxRowCount, number}} filas, {{maxColumnCount}} columnas y {{maxCellCount, number}} celdas. Copie solo la lista en un libro nuevo.',
    import_too_many_items:
      'Esta lista supera los {{maxItemCount, number}} ítems que admite una plantilla. Divídala e importe cada parte.',
    import_too_many_lines:
      'Este texto tiene más de {{maxRowCount, number}} líneas. Pegue hasta {{maxItemCount, number}} ítems cada vez.',
    import_sheet_not_found: 'Esta hoja no está en el libro. Elija otra hoja.',
  },
};
