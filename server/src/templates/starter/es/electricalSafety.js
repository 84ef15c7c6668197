export default {
  name: 'Seguridad eléctrica',
  type: 'physical',
  sections: [
    {
      name: 'Tableros y salas eléctricas',
      items: [
        {
          text: 'Las puertas y tapas de los tableros están cerradas y aseguradas.',
          guidance:
            'La revisión es solo visual: no retire tapas ni toque conductores. Si hay partes energizadas expuestas, aleje al personal y llame a un electricista.',
          photoRequired: true,
        },
        {
          text: 'El espacio de trabajo frente a cada tablero está despejado.',
          guidance:
            'Debe poder abrirse la puerta por completo y alcanzarse el interruptor general sin mover nada.',
          photoRequired: true,
        },
        {
          text: 'Las aberturas sin uso de los tableros y las cajas de paso tienen tapa ciega.',
          photoRequired: true,
        },
        {
          text: 'Los tableros tienen señal de riesgo eléctrico, y cada interruptor y seccionador indica qué alimenta.',
        },
        {
          text: 'Los tableros están libres de indicios de sobrecalentamiento.',
          guidance:
            'Busque zonas ennegrecidas o plástico derretido, y preste atención a chasquidos u olor a quemado. Repórtelos de inmediato.',
          photoRequired: true,
        },
        {
          text: 'Los gabinetes están secos, sin corrosión ni polvo acumulado.',
          photoRequired: true,
        },
        { text: 'Las salas eléctricas están bajo llave para impedir el ingreso no autorizado.' },
        { text: 'Las salas eléctricas están libres de material almacenado.', photoRequired: true },
      ],
    },
    {
      name: 'Cableado y tomacorrientes',
      items: [
        {
          text: 'Los cables tienen el aislamiento íntegro, sin empalmes con cinta ni conductores expuestos.',
          guidance:
            'Revise de cerca donde el cable se dobla, pasa por un borde o entra en un enchufe o una máquina.',
          photoRequired: true,
        },
        {
          text: 'Las canalizaciones y las bandejas portacables están bien sujetas y en buen estado.',
          photoRequired: true,
        },
        {
          text: 'Los tomacorrientes y los interruptores están bien fijados y con la tapa en buen estado.',
          photoRequired: true,
        },
        {
          text: 'Los cables flexibles están tendidos lejos del tránsito, el agua, el calor y los bordes cortantes.',
          photoRequired: true,
        },
        {
          text: 'Las extensiones son solo de uso temporal y se conectan directamente a un tomacorriente fijo.',
          guidance:
            'No cumplen las regletas conectadas en cadena, las extensiones fijadas a la pared ni los carretes que se usan enrollados.',
          photoRequired: true,
        },
        {
          text: 'Los conductores de puesta a tierra visibles están conectados y en buen estado.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Equipos portátiles',
      items: [
        {
          text: 'Las herramientas eléctricas tienen la carcasa, el enchufe y el cable en buen estado.',
          guidance:
            'Desenchufe la herramienta antes de revisarla. Incluya las de los contratistas.',
          photoRequired: true,
        },
        { text: 'Los equipos portátiles tienen la inspección vigente.' },
        {
          text: 'Los tomacorrientes de lugares húmedos o exteriores tienen protección diferencial (o GFCI), con el registro de pruebas al día.',
          guidance:
            'El botón de prueba corta la energía. Púlselo solo con permiso del responsable del área.',
        },
        {
          text: 'Los equipos en ambientes húmedos, con polvo o con atmósfera explosiva son aptos para ese lugar.',
          guidance: 'Compare la placa del equipo con la clasificación del área.',
        },
      ],
    },
    {
      name: 'Trabajo seguro',
      items: [
        {
          text: 'Los trabajos eléctricos los realiza solo personal autorizado.',
          guidance: 'Compare una orden de trabajo reciente con la lista de personal autorizado.',
        },
        {
          text: 'Los circuitos intervenidos están desenergizados y bloqueados, y se verificó la ausencia de tensión.',
          guidance:
            'Pregunte al electricista cómo verificó la ausencia de tensión. Elija «No aplica» si no hay trabajos en curso.',
        },
        {
          text: 'Los guantes y tapetes dieléctricos y las herramientas aisladas están en buen estado y con la prueba vigente.',
        },
        {
          text: 'Los electricistas disponen de diagramas eléctricos actualizados.',
          required: false,
        },
      ],
    },
  ],
};
