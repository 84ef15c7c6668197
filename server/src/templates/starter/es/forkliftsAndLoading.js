export default {
  name: 'Montacargas, carga y descarga',
  type: 'physical',
  sections: [
    {
      name: 'Estado del montacargas',
      items: [
        {
          text: 'La inspección preoperacional del turno está registrada.',
          guidance:
            'Anote el número del montacargas como ID del activo. Revíselo estacionado, con las horquillas abajo y el freno puesto.',
        },
        {
          text: 'Las horquillas, el mástil y las cadenas están libres de fisuras, deformaciones y desgaste visible.',
          guidance:
            'Revise el talón y el pasador de seguro de cada horquilla. No meta las manos en el mástil.',
          photoRequired: true,
        },
        {
          text: 'Las ruedas y los neumáticos están bien sujetos y en buen estado.',
          photoRequired: true,
        },
        {
          text: 'El montacargas está libre de fugas de aceite hidráulico, combustible y electrolito.',
          guidance:
            'Observe el piso debajo del equipo. Nunca busque una fuga hidráulica con la mano.',
          photoRequired: true,
        },
        {
          text: 'El freno de servicio, el freno de estacionamiento y la dirección funcionan.',
          guidance:
            'Pida al operador que los pruebe en un área despejada. Si alguno falla, el montacargas queda fuera de servicio.',
        },
        { text: 'La bocina, las luces y la alarma de retroceso funcionan.' },
        {
          text: 'El techo protector, el respaldo de carga y el cinturón de seguridad están en buen estado.',
          photoRequired: true,
        },
        {
          text: 'La placa de capacidad es legible e incluye los aditamentos instalados.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Operación',
      items: [
        {
          text: 'Los operadores están capacitados y autorizados para el tipo de montacargas que conducen.',
        },
        { text: 'Los operadores usan el cinturón de seguridad y circulan sin pasajeros.' },
        {
          text: 'Los operadores respetan el límite de velocidad y tocan la bocina en los puntos ciegos.',
          guidance: 'Observe durante unos minutos desde un lugar protegido.',
        },
        {
          text: 'Las cargas van estables, a baja altura y dentro de la capacidad nominal.',
          guidance: 'Si la carga tapa la vista, el operador circula en reversa o con un guía.',
        },
        {
          text: 'Los montacargas sin operador quedan lejos de las salidas, con las horquillas abajo, el freno puesto y sin la llave.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Vías de circulación',
      items: [
        {
          text: 'Los peatones están separados de los vehículos con barreras o una demarcación clara.',
          guidance: 'Revise las puertas y escaleras que dan a una vía de vehículos.',
          photoRequired: true,
        },
        {
          text: 'Los cruces y los puntos ciegos tienen espejos, señales o luces de advertencia.',
          photoRequired: true,
        },
        {
          text: 'Las vías están libres de baches, derrames y objetos sueltos.',
          photoRequired: true,
        },
        {
          text: 'Los postes de las estanterías y sus protectores están libres de daños por golpes.',
          guidance:
            'Si un poste está doblado o roto, restrinja el acceso a ese módulo y pida que lo evalúen.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Andén de carga',
      items: [
        {
          text: 'Los vehículos se inmovilizan con un retenedor o con cuñas antes de iniciar la carga.',
          photoRequired: true,
        },
        {
          text: 'Un semáforo o el control de llaves impide que el conductor arranque durante la carga.',
        },
        {
          text: 'El piso y los apoyos del remolque se revisan antes de que entre el montacargas.',
          guidance: 'Un remolque desenganchado necesita un apoyo delantero para no volcarse.',
        },
        {
          text: 'Las rampas y los niveladores de andén están en buen estado y bien apoyados en la plataforma del vehículo.',
          photoRequired: true,
        },
        {
          text: 'Los andenes que no están en uso se mantienen cerrados con una puerta o barrera.',
          photoRequired: true,
        },
        { text: 'Los transportistas esperan en un área segura asignada.' },
      ],
    },
    {
      name: 'Recarga de baterías y combustible',
      items: [
        { text: 'Las áreas de recarga están ventiladas y libres de fuentes de ignición.' },
        {
          text: 'Los cables y conectores de los cargadores están en buen estado y se guardan sin tocar el piso.',
          photoRequired: true,
        },
        {
          text: 'Donde se da mantenimiento a las baterías hay lavaojos, protector facial y guantes resistentes al ácido.',
          guidance: 'Elija «No aplica» si todas las baterías son selladas.',
        },
        {
          text: 'Los cilindros de gas de repuesto están asegurados en un lugar ventilado.',
          photoRequired: true,
        },
      ],
    },
  ],
};
