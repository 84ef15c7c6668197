export default {
  title: 'Nombre y logo',
  link: 'Nombre y logo en los informes',
  explanation:
    'Ambos encabezan los nuevos informes y seguimientos. Los informes ya firmados conservan los que tenían.',
  name: 'Nombre del equipo',
  renameTitle: 'Cambiar el nombre',
  logo: 'Logo',
  noLogo: 'Aún no hay logo. Elija una imagen que se vea bien sobre papel blanco.',
  choose: 'Elegir logo',
  replace: 'Cambiar logo',
  remove: 'Quitar logo',
  removeTitle: '¿Quitar el logo?',
  removeMessage:
    'Los nuevos informes mostrarán solo el nombre del equipo. Los ya firmados conservan su logo.',
  notDownloaded: 'El logo aún no está en este teléfono.',
  missingInReport: 'Este PDF aún no tiene logo. Regenérelo cuando tenga conexión.',
};
