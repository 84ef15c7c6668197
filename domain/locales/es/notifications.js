export default {
  title: 'Correos',
  explanation: 'Los códigos de acceso y los avisos de la cuenta se envían siempre.',
  offline: 'No hay conexión. La necesita para elegir sus correos.',
  loadFailed: 'No se pudo cargar su configuración de correos. {{reason}}',

  reporter: 'Registrado por',
  recorded: 'Registrado',
  status: 'Estado',
  roundDueDate: 'Fecha límite',
  more: '… y {{count, number}} más',
  footer:
    'Para dejar de recibir estos correos, abra Cuenta en Rondalog y desactive «{{settingName}}». Los recibe por ser integrante de {{teamName}}.',

  criticalFinding: {
    setting: 'Hallazgos críticos',
    hint: 'Cuando otra persona marca un hallazgo como crítico',
    subject_one: 'Hallazgo crítico: {{location}}',
    subject_many: '{{count, number}} de hallazgos críticos en {{teamName}}',
    subject_other: '{{count, number}} hallazgos críticos en {{teamName}}',
    introduction_one: '{{actorName}} marcó este hallazgo como crítico.',
    introduction_many: '{{actorName}} marcó {{count, number}} de hallazgos como críticos.',
    introduction_other: '{{actorName}} marcó {{count, number}} hallazgos como críticos.',
    instruction: 'Abra Hallazgos en Rondalog para ver las fotos y planear la acción correctiva.',
  },
  assignment: {
    setting: 'Planes a mi cargo',
    hint: 'Cuando otra persona le asigna un plan de acción',
    subject_one: 'Plan de acción a su cargo: {{location}}',
    subject_many: '{{count, number}} de planes de acción a su cargo en {{teamName}}',
    subject_other: '{{count, number}} planes de acción a su cargo en {{teamName}}',
    introduction_one: '{{actorName}} le asignó este plan de acción.',
    introduction_many: '{{actorName}} le asignó {{count, number}} de planes de acción.',
    introduction_other: '{{actorName}} le asignó {{count, number}} planes de acción.',
    instruction:
      'Abra Hallazgos en Rondalog y toque Míos para ver sus planes y registrar el avance.',
  },
  digest: {
    setting: 'Resumen diario',
    hint: {
      supervisor:
        'Los planes vencidos o listos para cerrar y las rondas no realizadas del equipo, si los hay',
      inspector: 'Sus planes vencidos y sus rondas no realizadas, si los hay',
    },
    subject: '{{counts}} ({{date}})',
    introduction: {
      supervisor: 'Esto es lo que requiere atención en su equipo al {{date}}.',
      inspector: 'Esto es lo que requiere su atención al {{date}}.',
    },
    overdue_one: '{{count, number}} plan vencido',
    overdue_many: '{{count, number}} de planes vencidos',
    overdue_other: '{{count, number}} planes vencidos',
    readyToClose_one: '{{count, number}} plan listo para cerrar',
    readyToClose_many: '{{count, number}} de planes listos para cerrar',
    readyToClose_other: '{{count, number}} planes listos para cerrar',
    missed_one: '{{count, number}} ronda no realizada',
    missed_many: '{{count, number}} de rondas no realizadas',
    missed_other: '{{count, number}} rondas no realizadas',
    instruction:
      'En Rondalog, los planes están en Hallazgos y las rondas, en Programas. Aquí no se cuenta el trabajo que aún no se ha sincronizado.',
  },
};
