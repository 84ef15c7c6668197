export default {
  action: 'Anular inspección',
  title: '¿Anular esta inspección?',
  placeholder: 'Por ejemplo, zona equivocada',
  consequences:
    'No se puede deshacer. La inspección se conserva, pero su informe se marca como anulado y deja de contar para el cumplimiento y los programas. Sus hallazgos no cambian.',
  confirm: 'Anular',
  status: 'Anulada',
  voidedAt: 'Fecha de anulación',
  voidedBy: 'Anulada por',
  explanation: 'No cuenta para el cumplimiento ni para los programas. Sus hallazgos no cambian.',
  stamp: 'ANULADO',
  reportHeading: 'Este informe está anulado',
  reportExplanation: 'Un supervisor anuló esta inspección. No se base en este informe.',
};
