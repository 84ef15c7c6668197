export default {
  title: 'Lista de verificación',
  sections: 'Secciones',
  sectionPosition: 'Sección {{number}} de {{total}}',
  answeredCount: '{{answeredCount}} de {{itemCount}} con respuesta',
  previous: 'Anterior',
  next: 'Siguiente',
  showEarlierItems_one: 'Ver {{count}} ítem anterior',
  showEarlierItems_many: 'Ver {{count}} de ítems anteriores',
  showEarlierItems_other: 'Ver {{count}} ítems anteriores',

  item: 'Ítem {{number}}',
  required: 'Obligatorio',
  optional: 'Opcional',
  photoRequired: 'foto si no cumple',
  answer: 'Respuesta',
  clearAnswer: 'Borrar respuesta ({{time}})',
  comment: 'Comentario',
  finding: 'Hallazgo',

  recordFindingTitle: '¿Registrar un hallazgo?',
  notNow: 'Ahora no',
  keepFindingTitle_one: '¿Conservar el hallazgo?',
  keepFindingTitle_many: '¿Conservar los hallazgos?',
  keepFindingTitle_other: '¿Conservar los hallazgos?',
  keepFindingMessage_one: 'Este ítem ya no está marcado como «No cumple», pero tiene un hallazgo.',
  keepFindingMessage_many:
    'Este ítem ya no está marcado como «No cumple», pero tiene {{count}} de hallazgos.',
  keepFindingMessage_other:
    'Este ítem ya no está marcado como «No cumple», pero tiene {{count}} hallazgos.',
  keepFinding_one: 'Conservar hallazgo',
  keepFinding_many: 'Conservar hallazgos',
  keepFinding_other: 'Conservar hallazgos',
  deleteFinding_one: 'Eliminar hallazgo',
  deleteFinding_many: 'Eliminar hallazgos',
  deleteFinding_other: 'Eliminar hallazgos',

  markRest: 'El resto no aplica',
  markRestTitle: '¿Marcar el resto como «No aplica»?',
  markRestMessage_one:
    '{{count}} ítem sin responder de «{{sectionName}}» quedará como «No aplica».',
  markRestMessage_many:
    '{{count}} de ítems sin responder de «{{sectionName}}» quedarán como «No aplica».',
  markRestMessage_other:
    '{{count}} ítems sin responder de «{{sectionName}}» quedarán como «No aplica».',
  markRestConfirm: 'Marcar',

  wholeInspection: 'Toda la inspección',
  generalFindingHint: '¿Vio un peligro que no está en la lista?',
  recordGeneralFinding: 'Registrar otro hallazgo',
  details: 'Datos y observaciones',
  detailsHint: 'Zona, ID del activo y observaciones generales',
};
