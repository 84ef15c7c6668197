export default {
  required: 'Complete este campo.',
  tooShort: 'Escriba al menos {{minLength}} caracteres.',
  tooLong: 'Acorte el texto a {{maxLength}} caracteres o menos.',
  emailInvalid: 'Ingrese un correo, como nombre@empresa.com.',
  codeInvalid: 'Ingrese los 6 dígitos que recibió por correo.',
  typeRequired: 'Elija Física o Recorrido.',
  siteRequired: 'Elija una sede o agregue una.',
  zoneRequired: 'Elija una zona o agregue una.',
  templateRequired: 'Elija una plantilla.',
  severityRequired: 'Elija la gravedad.',
  immediateActionRequired: {
    high: 'Un hallazgo de gravedad alta requiere una acción inmediata.',
    critical: 'Un hallazgo de gravedad crítica requiere una acción inmediata.',
  },
};
