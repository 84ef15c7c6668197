export default {
  title: 'Inicio',
  openFindings: 'Hallazgos abiertos',
  overduePlans: 'Planes de acción vencidos',
  readyToClose_one: '{{count, number}} plan listo para cerrar',
  readyToClose_many: '{{count, number}} de planes listos para cerrar',
  readyToClose_other: '{{count, number}} planes listos para cerrar',
  drafts: 'Borradores',
  recent: 'Inspecciones recientes',
  allInspections: 'Todas las inspecciones',
  empty: 'Aún no hay inspecciones. Agregue una sede para empezar.',
  onlyTeamDrafts: 'No tiene borradores. Los de su equipo están en Inspecciones.',
};
