export default {
  name: 'Guardas de máquinas y bloqueo (LOTO)',
  type: 'physical',
  sections: [
    {
      name: 'Guardas',
      items: [
        {
          text: 'Las guardas impiden el contacto con el punto donde la máquina corta, prensa o conforma.',
          guidance:
            'Evalúe a simple vista si una mano podría pasar por encima, por debajo, por un costado o a través de la guarda. Nunca meta la mano para comprobarlo.',
          photoRequired: true,
        },
        {
          text: 'Las correas, las cadenas, los engranajes, los ejes y los acoples están cubiertos.',
          guidance: 'Revise también la parte posterior e inferior de la máquina.',
          photoRequired: true,
        },
        {
          text: 'Los puntos de atrapamiento de rodillos y transportadores tienen guarda.',
          guidance:
            'Revise las poleas de cabeza y de cola, los rodillos de retorno y cada punto de transferencia.',
          photoRequired: true,
        },
        {
          text: 'Las guardas fijas tienen todos sus pernos y solo se pueden retirar con herramienta.',
          photoRequired: true,
        },
        {
          text: 'Las guardas y las mirillas están en buen estado y permiten ver bien la operación.',
          photoRequired: true,
        },
        {
          text: 'Las pantallas contienen las chispas, las virutas y las salpicaduras.',
          photoRequired: true,
        },
        {
          text: 'Las piedras de esmeril están en buen estado, con el apoyo de pieza y el parachispas ajustados cerca de ellas.',
          guidance: 'Revise con la piedra detenida, según las holguras que indica el fabricante.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Mandos y dispositivos de seguridad',
      items: [
        {
          text: 'Los enclavamientos están libres de puentes y anulaciones.',
          guidance:
            'Busque cinta, imanes, amarres plásticos y actuadores de repuesto. Si hay uno anulado, pida que detengan la máquina.',
          photoRequired: true,
        },
        {
          text: 'El enclavamiento impide que la máquina arranque con la guarda abierta.',
          guidance:
            'Pida al operador que lo demuestre con la máquina detenida y todo el personal alejado.',
        },
        {
          text: 'Las cortinas ópticas, los tapetes de seguridad y los mandos bimanuales superan su prueba de rutina.',
          guidance:
            'El operador realiza la prueba del fabricante. Una cortina óptica se prueba con su varilla de prueba, nunca con la mano.',
        },
        {
          text: 'Las paradas de emergencia están señalizadas, en buen estado y al alcance de cada puesto.',
          photoRequired: true,
        },
        { text: 'Las paradas de emergencia tienen el registro de pruebas al día.' },
        {
          text: 'Tras una parada de emergencia o un corte de energía, la máquina solo arranca con una nueva orden de marcha.',
          guidance:
            'Liberar el botón de parada no debe iniciar ningún movimiento. Si ahora no se puede detener la máquina, consulte el registro de pruebas.',
        },
        {
          text: 'Los mandos están rotulados y protegidos contra el accionamiento accidental.',
          guidance:
            'Los pedales deben tener cubierta, y los botones de arranque, un aro protector o estar empotrados.',
        },
      ],
    },
    {
      name: 'Bloqueo y etiquetado',
      items: [
        {
          text: 'La máquina tiene un procedimiento de bloqueo que identifica todas sus fuentes de energía.',
          guidance:
            'Considere electricidad, aire comprimido, presión hidráulica, vapor, gas, resortes y partes elevadas.',
        },
        {
          text: 'Los puntos de aislamiento están rotulados y admiten candado.',
          photoRequired: true,
        },
        {
          text: 'Hay candados personales, tarjetas, pinzas de bloqueo múltiple y bloqueadores de válvulas a la mano.',
        },
        {
          text: 'Cada persona que interviene la máquina colocó su propio candado y una tarjeta con su nombre.',
          guidance:
            'Cuente las personas y los candados. Elija «No aplica» si no hay mantenimiento en curso.',
          photoRequired: true,
        },
        {
          text: 'Antes de intervenir se libera o se retiene la energía residual y se verifica la energía cero.',
          guidance:
            'Pregunte cómo se purgó la presión, cómo se apuntalaron las partes elevadas y cómo se hizo la prueba de arranque.',
        },
        {
          text: 'Los atascos se despejan y las piezas se limpian solo con la máquina aislada de sus fuentes de energía.',
          guidance: 'Pida al operador que describa qué hizo en el último atasco.',
        },
      ],
    },
    {
      name: 'Operadores',
      items: [
        { text: 'Los operadores están capacitados y autorizados para esta máquina.' },
        {
          text: 'El cabello, la ropa y las joyas se llevan de modo que no puedan engancharse.',
          guidance:
            'Los guantes también son un peligro cerca de husillos, taladros y tornos en movimiento.',
        },
        { text: 'La inspección preoperacional del turno está registrada.', required: false },
      ],
    },
  ],
};
