export default {
  title: 'Llaves de acceso',
  explanation:
    'Inicie sesión con su huella, su rostro o el bloqueo de pantalla, sin esperar un código por correo.',
  unsupported:
    'Estas llaves de acceso permiten entrar a su cuenta en otros teléfonos. Este teléfono no puede usarlas.',
  offline: 'No hay conexión. Las llaves de acceso la necesitan.',
  loadFailed: 'No se pudieron cargar sus llaves de acceso. {{reason}}',
  signIn: 'Usar llave de acceso',
  add: 'Agregar llave de acceso',
  name: 'Nombre de la llave',
  sharedPhoneWarning:
    'Cualquiera que pueda desbloquear este teléfono podrá entrar a su cuenta. No agregue una llave de acceso en un teléfono compartido.',
  added: 'Agregada: {{date}}',
  used: 'Último uso: {{date}}',
  unused: 'Aún sin usar',
  remove: 'Quitar',
  removeNamed: 'Quitar la llave de acceso {{name}}',
  removeTitle: '¿Quitar la llave de acceso?',
  removeMessage:
    '«{{name}}» dejará de funcionar y se cerrará su sesión en todos los demás teléfonos. El trabajo sin enviar quedará en ellos hasta que vuelva a iniciar sesión.',
};
