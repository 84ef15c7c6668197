export default {
  title: 'Cuenta',
  email: 'Correo',
  thisPhone: 'Este teléfono',
  reportTimeZone: 'Zona horaria de los informes',
  server: 'Servidor',
  appVersion: 'Versión de la app',
  supervisorsOnly: 'Solo supervisores',
  noLongerSupervisor: 'Esta pantalla es para supervisores, y su rol ahora es Inspector.',
  goHome: 'Ir a Inicio',
  signOut: 'Cerrar sesión',
  signOutTitle: '¿Cerrar sesión?',
  signOutMessage: 'Necesitará conexión para volver a iniciar sesión.',
  signOutWithUnsentWork:
    'Tiene trabajo que solo está en este teléfono. Queda guardado para usted y no lo verá nadie más que inicie sesión. Necesitará conexión para volver a entrar.',
};
