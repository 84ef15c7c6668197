export default {
  name: 'Orden y limpieza',
  type: 'walkthrough',
  sections: [
    {
      name: 'Pisos y pasillos',
      items: [
        {
          text: 'Los pasillos y las escaleras están libres de material almacenado.',
          photoRequired: true,
        },
        {
          text: 'Los pisos están libres de aceite, agua y residuos sueltos.',
          guidance:
            'Si hay un derrame, pida que lo acordonen antes de continuar y anote de dónde proviene.',
          photoRequired: true,
        },
        {
          text: 'Los tapetes, las rejillas y las tapas de desagüe están firmes y a ras del piso.',
          photoRequired: true,
        },
        {
          text: 'En las zonas de paso, las mangueras y los cables están enrollados, colgados o cubiertos.',
          photoRequired: true,
        },
        { text: 'La demarcación del piso se ve con claridad.' },
        {
          text: 'Las salidas, los extintores, los lavaojos y los tableros eléctricos tienen el acceso despejado.',
          guidance:
            'No debe ser necesario mover nada para llegar a ellos, aunque se haya dejado «solo un momento».',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Áreas de trabajo',
      items: [
        { text: 'En los puestos de trabajo solo hay lo necesario para la tarea en curso.' },
        { text: 'Las herramientas se guardan después de usarlas, con los filos protegidos.' },
        {
          text: 'Las máquinas están libres de fugas y de acumulación de virutas y residuos.',
          photoRequired: true,
        },
        {
          text: 'Las vigas, los ductos y las cornisas están libres de polvo acumulado.',
          guidance:
            'El polvo de madera, harina, plástico o metal puede explotar. Debe retirarse con una aspiradora adecuada, nunca con aire comprimido.',
          photoRequired: true,
        },
        { text: 'Las luminarias están limpias y funcionan.' },
      ],
    },
    {
      name: 'Material almacenado',
      items: [
        { text: 'Los materiales están en su lugar señalizado.', photoRequired: true },
        {
          text: 'Los apilamientos son estables y respetan la altura máxima.',
          guidance:
            'Busque pilas inclinadas, cajas aplastadas en la base y objetos que sobresalgan.',
          photoRequired: true,
        },
        {
          text: 'Las estanterías respetan la carga máxima indicada y tienen lo más pesado abajo.',
          photoRequired: true,
        },
        {
          text: 'Los palés están en buen estado y se almacenan en posición horizontal.',
          guidance: 'Busque tablas rotas y clavos salientes.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Residuos',
      items: [
        {
          text: 'Los recipientes de residuos se vacían antes de que se desborden.',
          photoRequired: true,
        },
        { text: 'Los residuos se separan en los recipientes rotulados que corresponden.' },
        {
          text: 'Los trapos con aceite están en recipientes metálicos cerrados.',
          guidance:
            'Un montón de trapos impregnados de aceite puede calentarse y arder por sí solo.',
          photoRequired: true,
        },
        { text: 'Los flejes, envoltorios y recortes se retiran a medida que avanza el trabajo.' },
      ],
    },
    {
      name: 'Áreas comunes',
      items: [
        { text: 'Los baños y lavamanos están limpios y tienen jabón y toallas.', required: false },
        { text: 'Los comedores están limpios y libres de materiales de trabajo.', required: false },
        {
          text: 'El área está libre de indicios de plagas.',
          guidance:
            'Busque excrementos, empaques roídos y nidos junto a las paredes y detrás de lo almacenado.',
          required: false,
          photoRequired: true,
        },
      ],
    },
  ],
};
