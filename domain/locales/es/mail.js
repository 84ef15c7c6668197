export default {
  greeting: 'Hola, {{displayName}}:',
  signInCode: {
    subject: '{{code}} es su código de acceso a Rondalog',
    instruction: 'Ingrese este código en Rondalog para iniciar sesión en {{teamName}}:',
    validity:
      'Sirve una sola vez y vence en {{minuteCount}} minutos. Si solicitó más de un código, use el más reciente.',
    warning: 'No lo comparta. Si no solicitó un código, puede ignorar este correo.',
  },
  welcome: {
    subject: 'Ya forma parte de {{teamName}} en Rondalog',
    summary: {
      inspector:
        '{{supervisorName}} le creó una cuenta en {{teamName}} con el rol de inspector. El equipo usa la app Rondalog para sus inspecciones de seguridad.',
      supervisor:
        '{{supervisorName}} le creó una cuenta en {{teamName}} con el rol de supervisor. El equipo usa la app Rondalog para sus inspecciones de seguridad.',
    },
    instruction:
      'Para iniciar sesión, abra Rondalog en su teléfono e ingrese {{email}}. Le enviaremos un código por correo; no necesita contraseña.',
    contact:
      'Si aún no tiene la app o no esperaba este correo, escriba a {{supervisorName}} ({{supervisorEmail}}).',
  },
  passkeyAdded: {
    subject: 'Se agregó una llave de acceso a su cuenta de Rondalog',
    summary:
      'La llave de acceso «{{passkeyName}}» ya permite iniciar sesión con su cuenta en {{teamName}}, sin un código.',
    warning:
      'Si no la agregó usted, abra Cuenta en Rondalog y quítela. Así también se cierra su sesión en todos los demás teléfonos. Luego avise a su supervisor.',
  },
};
