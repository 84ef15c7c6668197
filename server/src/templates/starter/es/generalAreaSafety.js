export default {
  name: 'Seguridad general del área',
  type: 'physical',
  sections: [
    {
      name: 'Accesos y pasillos',
      items: [
        {
          text: 'Los pasillos y las escaleras están libres de obstáculos y de riesgos de tropiezo.',
          guidance:
            'Recorra la ruta principal de la zona. Busque palés, mangueras, cables sueltos y objetos en los peldaños.',
          photoRequired: true,
        },
        {
          text: 'Los pisos están secos, limpios y en buen estado.',
          guidance:
            'Revise alrededor de máquinas, desagües y puertas al exterior. Si hay un derrame, pida que lo acordonen antes de continuar.',
          photoRequired: true,
        },
        { text: 'La iluminación es suficiente para la tarea y todas las lámparas funcionan.' },
      ],
    },
    {
      name: 'Preparación para emergencias',
      items: [
        {
          text: 'Las salidas de emergencia están señalizadas y despejadas, y abren desde adentro sin llave.',
          guidance:
            'Abra cada puerta y verifique que el otro lado también esté despejado. Si tiene alarma, avise antes al responsable del área.',
          photoRequired: true,
        },
        {
          text: 'Los extintores están en su lugar, accesibles y con el mantenimiento vigente.',
          guidance:
            'El pasador y el precinto están intactos y, si hay manómetro, la aguja está en la franja verde.',
          photoRequired: true,
        },
        {
          text: 'El botiquín está señalizado, completo y con insumos vigentes.',
          guidance:
            'Compare el contenido con la lista del botiquín y revise el vencimiento del material estéril.',
        },
      ],
    },
    {
      name: 'Equipos y prácticas de trabajo',
      items: [
        {
          text: 'Las guardas de las máquinas están colocadas y bien sujetas.',
          guidance:
            'Solo observe; no acerque las manos a partes en movimiento. Si hay una parte peligrosa expuesta, pida que detengan la máquina.',
          photoRequired: true,
        },
        {
          text: 'Los tableros eléctricos, los cables y los enchufes están en buen estado, sin conductores expuestos.',
          guidance: 'No toque un equipo dañado. Aleje al personal y llame a un electricista.',
          photoRequired: true,
        },
        {
          text: 'Los envases de productos químicos están etiquetados y se mantienen cerrados cuando no se usan.',
          guidance: 'Incluya atomizadores, aceiteras y cualquier envase de trasvase.',
          photoRequired: true,
        },
        {
          text: 'Todas las personas usan el equipo de protección personal obligatorio en la zona.',
          guidance:
            'Compare con la señalización de la entrada. Incluya a contratistas y visitantes, y describa la tarea sin nombrar a la persona.',
        },
      ],
    },
  ],
};
