export default {
  name: 'Almacén de productos químicos',
  type: 'physical',
  sections: [
    {
      name: 'Etiquetado e información',
      items: [
        {
          text: 'Todos los envases tienen una etiqueta legible con el nombre del producto y sus peligros.',
          guidance: 'Incluya los envases de trasvase. No abra ni huela un envase sin identificar.',
          photoRequired: true,
        },
        {
          text: 'Cada producto tiene a la mano su hoja de datos de seguridad (HDS) vigente.',
          guidance: 'Elija tres productos y pida a un trabajador que ubique sus hojas.',
        },
        {
          text: 'El inventario de sustancias coincide con los productos y las cantidades del almacén.',
        },
        { text: 'La señalización de la entrada indica los peligros y el EPP obligatorio.' },
      ],
    },
    {
      name: 'Envases y almacén',
      items: [
        {
          text: 'Los envases están cerrados y sin fugas, abombamientos ni corrosión.',
          guidance:
            'No mueva un envase abombado, caliente o con cristales adheridos. Aleje al personal y avise al responsable del área.',
          photoRequired: true,
        },
        {
          text: 'Las sustancias incompatibles están segregadas y no comparten la contención de derrames.',
          guidance:
            'Separe los ácidos de las bases, los oxidantes de los inflamables y el hipoclorito de los ácidos y el amoníaco. Consulte las secciones 7 y 10 de la HDS.',
          photoRequired: true,
        },
        {
          text: 'Los líquidos cuentan con contención secundaria de capacidad igual o superior a la del envase más grande.',
          guidance:
            'Aplique el criterio de la sede si es más exigente. Las llaves y válvulas también deben quedar sobre la contención.',
          photoRequired: true,
        },
        {
          text: 'Las bandejas y los diques de contención están vacíos, en buen estado y con el drenaje cerrado.',
          photoRequired: true,
        },
        {
          text: 'Los líquidos inflamables están en un gabinete o almacén diseñado para ellos, lejos de fuentes de ignición.',
          photoRequired: true,
        },
        {
          text: 'Los estantes son estables, y los productos pesados o corrosivos están por debajo de la altura de los hombros.',
          photoRequired: true,
        },
        {
          text: 'Los cilindros de gas están en posición vertical, asegurados y con la válvula protegida cuando no se usan.',
          guidance: 'Revise también los cilindros vacíos.',
          photoRequired: true,
        },
        {
          text: 'Los cilindros de oxígeno se almacenan separados de gases combustibles, aceites y grasas.',
          photoRequired: true,
        },
        { text: 'Los productos están dentro de su fecha de vencimiento.' },
        {
          text: 'La ventilación del almacén funciona y sus rejillas están despejadas.',
          guidance: 'Si percibe un olor fuerte o irritación, salga del almacén y repórtelo.',
        },
        { text: 'El acceso al almacén está restringido al personal autorizado.' },
      ],
    },
    {
      name: 'Manipulación y residuos',
      items: [
        {
          text: 'Al trasvasar líquidos inflamables, los recipientes metálicos se conectan entre sí y a tierra.',
          guidance:
            'Las pinzas deben hacer contacto con metal sin pintura. Elija «No aplica» si aquí no se trasvasan inflamables.',
        },
        {
          text: 'Hay guantes, delantales y protección ocular adecuados para los productos.',
          guidance: 'Consulte el material de los guantes en la sección 8 de la HDS.',
        },
        {
          text: 'Los residuos químicos están en el área asignada, en recipientes cerrados y rotulados.',
          photoRequired: true,
        },
        {
          text: 'El área está libre de alimentos, bebidas y envases de alimentos reutilizados para productos químicos.',
        },
      ],
    },
    {
      name: 'Respuesta a emergencias',
      items: [
        {
          text: 'Los lavaojos y las duchas de emergencia están cerca y tienen el acceso despejado.',
          guidance: 'Una persona que no pueda ver debe poder llegar en pocos segundos.',
          photoRequired: true,
        },
        {
          text: 'Los lavaojos y las duchas de emergencia dan agua limpia y tienen el registro de pruebas al día.',
          guidance:
            'Accione los que están conectados a la red. En los de botella, revise el sello y el vencimiento.',
        },
        {
          text: 'El kit antiderrames está completo y es adecuado para los productos almacenados.',
          photoRequired: true,
        },
        {
          text: 'El personal sabe cómo actuar ante un derrame o una salpicadura.',
          guidance: 'Pregunte a una persona a quién avisaría y dónde se enjuagaría.',
          required: false,
        },
      ],
    },
  ],
};
