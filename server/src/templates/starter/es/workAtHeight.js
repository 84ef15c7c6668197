export default {
  name: 'Trabajo en altura',
  type: 'physical',
  sections: [
    {
      name: 'Planificación',
      items: [
        {
          text: 'La tarea cuenta con un análisis de riesgos vigente y, si la sede lo exige, con permiso de trabajo.',
          guidance:
            'Verifique que los documentos describan el trabajo y el lugar que está observando.',
        },
        {
          text: 'El personal está capacitado en los equipos de acceso y de protección contra caídas que utiliza.',
        },
        {
          text: 'Hay un plan de rescate listo, con el personal y los equipos necesarios.',
          guidance: 'Pregunte cómo bajarían en pocos minutos a una persona suspendida del arnés.',
        },
        {
          text: 'El viento, el clima y la iluminación están dentro de los límites fijados para la tarea.',
        },
        { text: 'El área debajo del trabajo está acordonada.', photoRequired: true },
        {
          text: 'Se mantiene la distancia prevista a las líneas eléctricas y a la maquinaria en movimiento.',
          guidance:
            'Incluya los puentes grúa. Si no se puede mantener la distancia, debe aislarse la fuente de energía.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Bordes y aberturas',
      items: [
        {
          text: 'Los bordes abiertos tienen una baranda firme, con pasamanos, travesaño intermedio y rodapié.',
          guidance:
            'Inspeccione desde un lugar protegido. Si alguien puede caer, pida que detengan el trabajo.',
          photoRequired: true,
        },
        {
          text: 'Las aberturas del piso tienen baranda o una tapa fija y señalizada.',
          photoRequired: true,
        },
        {
          text: 'Los tragaluces y los techos frágiles están señalizados y protegidos.',
          guidance:
            'Considere frágil todo techo hasta que una persona competente confirme lo contrario.',
          photoRequired: true,
        },
        { text: 'Las herramientas y los materiales están asegurados para que no caigan.' },
      ],
    },
    {
      name: 'Escaleras portátiles',
      items: [
        {
          text: 'Las escaleras tienen los largueros, los peldaños, las zapatas y los seguros en buen estado.',
          guidance:
            'Si una escalera está dañada, colóquele una tarjeta y pida que la retiren de servicio.',
          photoRequired: true,
        },
        {
          text: 'Las escaleras se apoyan sobre una superficie firme y nivelada.',
          photoRequired: true,
        },
        {
          text: 'Las escaleras de apoyo están aseguradas y con una inclinación segura.',
          guidance:
            'La base se separa de la pared cerca de un cuarto de la altura. Una escalera de acceso sobresale alrededor de 1 m del nivel de llegada.',
          photoRequired: true,
        },
        {
          text: 'Quien usa la escalera mantiene tres puntos de contacto, sin estirarse hacia los lados ni pararse en los últimos peldaños.',
        },
      ],
    },
    {
      name: 'Andamios y plataformas elevadoras',
      items: [
        {
          text: 'Los andamios tienen la tarjeta de inspección vigente.',
          guidance: 'Deben inspeccionarse de nuevo tras una modificación, un golpe o un temporal.',
          photoRequired: true,
        },
        {
          text: 'Los andamios tienen bases firmes y están arriostrados y anclados según su diseño.',
          photoRequired: true,
        },
        {
          text: 'Los andamios tienen plataformas completas y un acceso seguro.',
          photoRequired: true,
        },
        {
          text: 'Los andamios móviles tienen las ruedas frenadas y solo se desplazan sin nadie encima.',
        },
        {
          text: 'Las plataformas elevadoras tienen la inspección periódica vigente y la preoperacional registrada.',
        },
        {
          text: 'Las plataformas elevadoras operan sobre suelo firme y dentro de sus límites de carga e inclinación.',
          guidance: 'Busque tapas de desagüe y suelo blando bajo las ruedas y los estabilizadores.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Arneses y anclajes',
      items: [
        {
          text: 'Los arneses y las eslingas están en buen estado y con la inspección vigente.',
          guidance:
            'Busque cortes, quemaduras, costuras sueltas o un absorbedor de impacto desplegado. El equipo que detuvo una caída se retira de servicio.',
          photoRequired: true,
        },
        {
          text: 'Quienes necesitan arnés lo llevan bien ajustado y permanecen anclados en todo momento.',
        },
        {
          text: 'Las eslingas se conectan a puntos de anclaje destinados a la protección contra caídas.',
          guidance:
            'Las tuberías, las bandejas portacables y las barandas no son anclajes, salvo que estén certificadas como tales.',
          photoRequired: true,
        },
        {
          text: 'La distancia libre de caída es suficiente para detener a la persona antes del impacto.',
          guidance:
            'Sume la eslinga, el absorbedor desplegado, la estatura de la persona y el margen de seguridad del fabricante.',
        },
      ],
    },
  ],
};
