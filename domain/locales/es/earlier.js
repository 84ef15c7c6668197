export default {
  heading_one: 'Hallazgo anterior sin cerrar',
  heading_many: '{{count}} de hallazgos anteriores sin cerrar',
  heading_other: '{{count}} hallazgos anteriores sin cerrar',
  stillOpen: 'Sigue abierto',
  stillOpenSince: 'Sigue abierto desde el {{date}}',
  stillOpenHeading: 'Hallazgos anteriores que siguen abiertos',
  newFindings: 'Hallazgos nuevos',
  noNewFindings: 'No se registraron hallazgos nuevos.',
  repeat: 'Reincidente',
  repeatOf: 'Repite un hallazgo cerrado el {{date}}',
};
