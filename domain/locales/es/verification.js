export default {
  linkHeading: 'Verifique este informe',
  linkExplanation:
    'Escanee el código o abra el enlace para ver lo que se firmó y compararlo con esta copia. Cualquier persona con el enlace puede leer este informe, salvo sus fotos.',
  qrCode: 'Código QR del enlace de verificación',
  title: 'Verificación del informe',
  found: 'Este informe está registrado',
  compare:
    'A continuación aparece lo que se firmó, sin las fotos. Compárelo con su copia: si algo difiere, su copia fue modificada.',
  voidedContent: 'A continuación aparece lo que se firmó, sin las fotos ni los puntajes.',
  receivedAt: 'Recibido por este servidor',
  notFound: 'No se encontró el informe',
  notSynced:
    'Es posible que el informe aún no se haya sincronizado: se puede firmar y compartir con el teléfono sin conexión. Compruebe que el enlace esté completo e inténtelo de nuevo más tarde.',
  askSender:
    'Si sigue sin aparecer, pida a quien se lo envió que sincronice y lo comparta de nuevo. Su copia puede haber sido modificada, o reemplazada por una versión firmada en otro teléfono.',
};
