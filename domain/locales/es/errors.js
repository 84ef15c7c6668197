export default {
  unexpected:
    'No se pudo completar. Verifique que el teléfono tenga espacio libre e inténtelo de nuevo.',
  storageFull:
    'No se guardó porque el teléfono no tiene espacio. Libere espacio e inténtelo de nuevo.',
  loadFailed: 'No se pudo cargar esta pantalla.',
  startupFailed: 'No se pudo abrir Rondalog. Su trabajo sigue en este teléfono.',
  downloadOffline: 'No hay conexión. Conéctese a una red para continuar.',
  textNotSaved: 'Este texto aún no se ha guardado.',
  photoUnreadable: 'Puede que el archivo no sea una imagen o que el teléfono no tenga espacio.',

  network_unreachable: 'No se puede conectar con el servidor. Revise su conexión.',
  request_timeout: 'El servidor tardó demasiado en responder.',
  server_unavailable: 'El servidor no está disponible. Inténtelo de nuevo en unos minutos.',
  unexpected_response:
    'Esta red no permitió conectar con Rondalog. Si el wifi tiene una página de acceso, ábrala primero.',
  invalid_code: 'El código es incorrecto o ya venció. Revíselo o solicite uno nuevo.',
  invalid_token: 'Su sesión venció.',
  too_many_codes: 'Se solicitaron demasiados códigos. Use el más reciente o espere 10 minutos.',
  too_many_attempts:
    'Se ingresaron demasiados códigos incorrectos para este correo. Inténtelo de nuevo mañana.',
  too_many_requests: 'El servidor está ocupado. Inténtelo de nuevo en un minuto.',
  sync_refusal: 'No se aceptaron algunos de sus cambios. Siguen en este teléfono.',
  sync_conflict: 'Algunos de sus cambios no se conservaron debido a un cambio en otro teléfono.',
  discard_signed: 'Este hallazgo no se puede descartar porque consta en un informe firmado.',
  discard_blocked:
    'Esta sede o zona no se puede descartar porque hay trabajo sin enviar que la usa.',
  not_found: 'Se eliminó o usted ya no tiene acceso.',
  photo_not_uploaded: 'Las fotos llegarán cuando las suba el teléfono que las tomó.',

  draft_completed: 'Esta inspección se finalizó en otro teléfono.',
  draft_deleted: 'Este borrador se eliminó en otro teléfono.',
  draft_incomplete:
    'Este borrador aún se está descargando. Se abrirá al terminar la sincronización.',
  inspection_missing: 'Esta inspección ya no está en este teléfono.',

  duplicate_member: '{{name}} ya usa este correo.',
  duplicate_inactive_member:
    'Este correo es de {{name}}, cuya cuenta está desactivada. Reactívela en Equipo.',
  duplicate_email: 'Este correo ya tiene una cuenta de Rondalog, en este equipo o en otro.',
  invalid_file:
    'No se pudo usar esa imagen. Elija un PNG o JPEG y revise que el teléfono tenga espacio libre.',
  last_supervisor:
    'El equipo necesita al menos un supervisor activo. Asigne primero ese rol a otra persona.',

  passkey_cancelled: 'Se canceló la solicitud de la llave de acceso.',
  passkey_missing:
    'Este teléfono no tiene una llave de acceso de Rondalog. Inicie sesión con un código y agregue una en Cuenta.',
  passkey_duplicate: 'Este teléfono ya tiene una llave de acceso para su cuenta.',
  passkey_unavailable:
    'Para usar llaves de acceso, configure un bloqueo de pantalla y un gestor de contraseñas en este teléfono.',
  passkey_failed:
    'El teléfono no pudo completar la solicitud de la llave de acceso. Inténtelo de nuevo o use un código por correo.',
  passkey_limit: 'Ya tiene el máximo de llaves de acceso. Quite una para agregar otra.',
  invalid_challenge: 'La solicitud de la llave de acceso venció. Inténtelo de nuevo.',
  invalid_credential:
    'El servidor no pudo verificar esta llave de acceso. Aún puede usar un código por correo.',
  unknown_passkey:
    'Esta llave de acceso ya no funciona. Inicie sesión con un código o consulte a su supervisor.',

  app_outdated:
    'Se guardó con una versión más reciente de Rondalog. Actualice la app para continuar.',
  duplicate_name: '«{{name}}» ya existe. Elija otro nombre.',
  duplicate_archived_name: '«{{name}}» se archivó. Use Restaurar en Sedes o elija otro nombre.',
  location_referenced: 'No se puede eliminar porque tiene inspecciones o hallazgos.',
  supervisor_required: 'Solo un supervisor puede hacer esto.',
  template_item_limit:
    'Una plantilla admite hasta {{limit, number}} ítems. Elimine uno para agregar otro.',
  export_offline: 'No hay conexión. Conéctese a una red para exportar una plantilla.',
  location_deleted: 'Esta sede o zona se eliminó en otro teléfono.',
  schedule_deleted: 'Este programa se eliminó.',
  schedule_paused: 'Este programa acaba de quedar en pausa.',
  inspection_voided: 'Esta inspección ya está anulada.',
  report_outdated: 'Este informe acaba de cambiar. Revise la nueva versión antes de compartirlo.',
  inspection_locked: 'Esta inspección no se puede modificar porque se finalizó o se eliminó.',
  review_outdated: 'La inspección cambió mientras usted firmaba. Revísela y firme de nuevo.',
  signature_missing: 'Firme en el recuadro para finalizar.',
  representative_pending: 'Pida la firma del representante o quítelo más arriba.',
  finding_limit:
    'Una inspección admite hasta {{limit}} hallazgos. Registre este en una inspección nueva.',
  finding_not_open:
    'Ese hallazgo se acaba de cerrar, eliminar o cambiar de zona. Registre uno nuevo.',
  finding_locked: 'Este hallazgo no se puede modificar porque se cerró o se eliminó.',
  transition_blocked:
    'Acaba de cambiar el hallazgo o la fecha. Revise el plan e inténtelo de nuevo.',
  finding_not_deletable:
    'Solo se puede eliminar un hallazgo abierto que no conste en un informe firmado.',
  owner_photo_limit: 'El límite es de {{limit}} fotos. Quite una para agregar otra.',
  inspection_photo_limit:
    'Una inspección admite hasta {{limit}} fotos. Quite una para agregar otra.',
  image_transparent:
    'El fondo transparente se vería negro. Haga una captura de pantalla de la imagen y agréguela.',
  photo_signed: 'Esta foto no se puede cambiar ni quitar porque consta en un informe firmado.',
  original_missing:
    'No se pueden cambiar las marcas porque la foto original se quitó o aún no ha llegado.',
  photos_not_saved_one: 'No se agregó la foto. {{reason}}',
  photos_not_saved_many: 'No se agregaron {{count}} de fotos. {{reason}}',
  photos_not_saved_other: 'No se agregaron {{count}} fotos. {{reason}}',
  pdf_viewer_missing: 'Ninguna app de este teléfono pudo abrir el PDF. Use Compartir.',
};
