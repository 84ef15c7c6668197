export default {
  sheetName: 'Lista de verificación',
  name: 'Plantilla',
  type: 'Tipo',
  columns: {
    section: 'Sección',
    text: 'Ítem',
    guidance: 'Indicaciones',
    required: 'Obligatorio',
    photoRequired: 'Foto obligatoria',
  },
  yes: 'Sí',
  no: 'No',
};
