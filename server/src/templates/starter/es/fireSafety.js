export default {
  name: 'Seguridad contra incendios',
  type: 'physical',
  sections: [
    {
      name: 'Rutas de evacuación',
      items: [
        {
          text: 'Las rutas de evacuación están despejadas en todo su ancho.',
          guidance:
            'Recorra cada ruta desde el puesto más alejado hasta el exterior, incluidas las escaleras.',
          photoRequired: true,
        },
        {
          text: 'Las puertas de salida abren con facilidad desde adentro, sin llave ni clave.',
          guidance: 'Pruebe cada puerta. Si tiene alarma, avise antes al responsable del área.',
          photoRequired: true,
        },
        {
          text: 'El exterior de cada salida está despejado.',
          guidance:
            'Fíjese en vehículos estacionados, contenedores, material apilado, hielo y rejas con candado.',
          photoRequired: true,
        },
        { text: 'La señalización indica la salida en cada puerta y en cada cambio de dirección.' },
        {
          text: 'Las puertas cortafuego están en buen estado y cierran solas hasta encajar el pestillo.',
          guidance:
            'Suelte la puerta a medio abrir. Si está calzada o amarrada, no cumple; se acepta un retenedor que se libere con la alarma.',
          photoRequired: true,
        },
        {
          text: 'Las luces de emergencia encienden al probarlas.',
          guidance:
            'Use el botón o la llave de prueba. Si el sistema es centralizado, revise el último registro de pruebas.',
        },
      ],
    },
    {
      name: 'Detección y alarma',
      items: [
        {
          text: 'El panel de alarma contra incendios está en estado normal, sin fallas ni zonas deshabilitadas.',
          guidance: 'Anote cualquier mensaje de la pantalla y desde cuándo aparece.',
          photoRequired: true,
        },
        {
          text: 'Los pulsadores de alarma están visibles, accesibles y en buen estado.',
          photoRequired: true,
        },
        {
          text: 'Los detectores de humo y de calor están descubiertos y en buen estado.',
          guidance: 'Busque tapas, cinta o bolsas olvidadas tras trabajos de pintura o con polvo.',
          photoRequired: true,
        },
        {
          text: 'Las pruebas de la alarma se registran con la frecuencia establecida en la sede.',
          guidance:
            'El registro debe confirmar que la alarma se oye o se ve en las áreas ruidosas.',
        },
      ],
    },
    {
      name: 'Equipos contra incendios',
      items: [
        { text: 'Los extintores están accesibles y en su lugar señalizado.', photoRequired: true },
        {
          text: 'Los extintores están cargados, con precinto y en buen estado.',
          guidance:
            'Revise el manómetro, el pasador, el precinto, la manguera y el cilindro. Los de dióxido de carbono no tienen manómetro: busque el registro de su peso.',
          photoRequired: true,
        },
        { text: 'Los extintores tienen el mantenimiento vigente.', photoRequired: true },
        {
          text: 'Los extintores corresponden a las clases de fuego posibles en la zona.',
          guidance:
            'Considere líquidos inflamables, equipos energizados, aceites de cocina y metales combustibles.',
        },
        {
          text: 'Las mangueras, los hidrantes y las tomas para bomberos están accesibles y en buen estado.',
          photoRequired: true,
        },
        {
          text: 'Los rociadores están limpios, en buen estado y con espacio libre por debajo.',
          guidance:
            'Aplique la distancia libre o la altura máxima de almacenamiento definida para el sistema. Nada debe colgar de las tuberías.',
          photoRequired: true,
        },
        {
          text: 'Las válvulas de control de los rociadores están aseguradas en posición abierta.',
          guidance: 'Lea el indicador de posición. No accione la válvula.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Prevención de incendios',
      items: [
        {
          text: 'El material combustible se almacena lejos de calefactores, superficies calientes y tableros eléctricos.',
          photoRequired: true,
        },
        {
          text: 'Los líquidos inflamables están en envases cerrados y, cuando no se usan, en su gabinete o almacén.',
          photoRequired: true,
        },
        {
          text: 'Los trabajos en caliente cuentan con permiso vigente y vigía de fuego.',
          guidance:
            'Incluye soldadura, corte y esmerilado fuera del área destinada a ello. Elija «No aplica» si no hay ninguno en curso.',
        },
        {
          text: 'Solo se fuma en las áreas autorizadas.',
          guidance:
            'Busque colillas cerca de puertas, andenes de carga y contenedores de residuos.',
        },
      ],
    },
    {
      name: 'Organización para emergencias',
      items: [
        { text: 'El plano de evacuación publicado corresponde a la distribución actual.' },
        { text: 'El punto de reunión está señalizado y apartado del tránsito de vehículos.' },
        {
          text: 'El personal sabe cómo dar la alarma y cuál es el punto de reunión.',
          guidance:
            'Pregunte a dos personas; de ser posible, que una sea de ingreso reciente o contratista.',
          required: false,
        },
        {
          text: 'Cada turno tiene registrado un simulacro de evacuación dentro del plazo establecido en la sede.',
          required: false,
        },
      ],
    },
  ],
};
