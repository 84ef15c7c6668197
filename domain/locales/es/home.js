export default {
  title: 'Inicio',
  openFindings: 'Hallazgos abiertos',
  overduePlans: 'Planes de acción vencidos',
  drafts: 'Borradores',
  recent: 'Inspecciones recientes',
  allInspections: 'Todas las inspecciones',
  empty: 'Aún no hay inspecciones. Agregue una sede para empezar.',
  onlyTeamDrafts: 'No tiene borradores. Los de su equipo están en Inspecciones.',
};
