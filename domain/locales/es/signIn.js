export default {
  tagline: 'Inspecciones de seguridad, con o sin señal',
  emailInstructions: 'Ingrese su correo de trabajo para recibir un código de acceso.',
  sendCode: 'Enviar código',
  haveCode: 'Ya tengo un código',
  codeInstructions:
    'Si {{email}} pertenece a un equipo, le enviamos un código que vence en {{minutes}} minutos.',
  code: 'Código de 6 dígitos',
  submit: 'Iniciar sesión',
  changeEmail: 'Cambiar correo',
  resendCode: 'Enviar otro código',
  codeResent: 'Use el código del correo más reciente.',
  offline: 'No hay conexión. Conéctese para iniciar sesión; después, Rondalog funciona sin red.',
  expired:
    'Su sesión venció. Su trabajo sigue guardado en este teléfono: vuelva a iniciar sesión para continuar.',
};
