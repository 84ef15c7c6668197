export default {
  title: 'Representante del área',
  add: 'Agregar la firma del representante del área',
  optional: 'Opcional',
  explanation:
    'La persona a cargo de esta área también puede firmar el informe. Escriba quién es y luego entréguele el teléfono.',
  name: 'Nombre del representante',
  role: 'Cargo',
  next: 'Siguiente',

  signTitle: 'Lea y firme',
  signingAs: 'Usted firma como',
  subject:
    'Inspección de seguridad de {{zoneName}}, {{siteName}}, realizada por {{inspectorName}}.',
  statement:
    'Se me mostraron los resultados y los hallazgos de esta inspección. Mi firma confirma que los vi, no que estoy de acuerdo con ellos.',
  disclosure:
    'Su nombre, cargo y firma se guardan con la inspección y se imprimen en su informe. Los resultados están abajo.',
  drawPrompt: 'Firme en el recuadro con el dedo.',
  returnPrompt: 'Guarde y devuelva el teléfono.',
  save: 'Guardar firma',
  discardTitle: '¿Salir sin guardar?',
  discardMessage: 'El nombre y el cargo se conservan, pero esta firma no.',

  status: {
    unsigned: 'Aún no ha firmado.',
    outdated: 'La inspección cambió después de su firma, así que debe firmar de nuevo.',
  },
  continue: 'Pedir firma',
  remove: 'Quitar',
  removeLabel: 'Quitar representante',
  removeTitle: '¿Quitar al representante?',
  removeMessage: 'Su nombre, cargo y firma no aparecerán en el informe.',
};
