export default {
  name: 'Equipo de protección personal (EPP)',
  type: 'walkthrough',
  sections: [
    {
      name: 'Requisitos y entrega',
      items: [
        {
          text: 'La señalización de cada entrada indica el EPP obligatorio en la zona.',
          photoRequired: true,
        },
        {
          text: 'El EPP exigido corresponde a los peligros del trabajo que se realiza hoy.',
          guidance:
            'Compare con la evaluación de riesgos. Pregunte si hay algún producto, herramienta o tarea nuevos.',
        },
        { text: 'En todos los turnos hay EPP de reposición en las tallas del personal.' },
        { text: 'Los visitantes y contratistas reciben el EPP obligatorio antes de ingresar.' },
      ],
    },
    {
      name: 'Uso',
      items: [
        {
          text: 'Se usa casco de seguridad donde es obligatorio.',
          guidance:
            'En esta sección, describa la tarea sin nombrar a la persona y pregunte por qué no se usa el EPP. Elija «No aplica» para el EPP que la zona no requiere.',
        },
        {
          text: 'La protección ocular y facial es adecuada para la tarea.',
          guidance:
            'Los lentes de seguridad no bastan para esmerilar, soldar ni verter líquidos corrosivos.',
        },
        {
          text: 'La protección auditiva se usa correctamente en las áreas señalizadas por ruido.',
          guidance:
            'Los tapones están bien insertados y las orejeras sellan alrededor de la oreja. Los audífonos de música no protegen.',
        },
        {
          text: 'Los guantes son adecuados para el peligro de la tarea.',
          guidance:
            'Revise su resistencia al corte, al calor o a los productos químicos. No deben usarse donde una parte giratoria pueda atraparlos.',
        },
        { text: 'Se usa calzado de seguridad, bien ajustado.' },
        { text: 'Se usa ropa de alta visibilidad donde circulan vehículos.' },
        {
          text: 'Los respiradores tienen el filtro adecuado para el contaminante y sellan sobre el rostro.',
          guidance:
            'La barba bajo el sello causa fugas en una máscara de ajuste hermético. Un filtro para polvo no retiene gases ni vapores.',
        },
        {
          text: 'Se usa ropa de protección para los trabajos en caliente y para manipular productos químicos.',
        },
      ],
    },
    {
      name: 'Estado y cuidado',
      items: [
        {
          text: 'Los cascos están dentro de su vida útil, sin grietas ni abolladuras.',
          guidance: 'Revise la suspensión y la fecha grabada en el interior del casco.',
          photoRequired: true,
        },
        {
          text: 'Los lentes y visores están limpios y permiten ver con claridad.',
          photoRequired: true,
        },
        {
          text: 'Los guantes, el calzado y la ropa están libres de roturas y de contaminación excesiva.',
          photoRequired: true,
        },
        { text: 'Los filtros de los respiradores se cambian según lo programado.' },
        {
          text: 'El EPP reutilizable se guarda limpio, seco y lejos de contaminantes.',
          guidance: 'Los respiradores se guardan en una bolsa o caja cerrada.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Capacitación',
      items: [
        {
          text: 'El personal sabe revisar, colocarse y retirarse el EPP.',
          guidance: 'Pida a una o dos personas que se lo demuestren.',
          required: false,
        },
        {
          text: 'Cada usuario de un respirador de ajuste hermético tiene vigente la prueba de ajuste para ese modelo.',
          required: false,
        },
        {
          text: 'El personal sabe cómo solicitar la reposición de un EPP dañado.',
          required: false,
        },
      ],
    },
  ],
};
