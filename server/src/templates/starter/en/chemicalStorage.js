export default {
  name: 'Chemical storage',
  type: 'physical',
  sections: [
    {
      name: 'Labels and information',
      items: [
        {
          text: 'Every container has a legible label with the product name and its hazards.',
          guidance:
            'Include containers filled on site. Do not open or smell an unidentified container.',
          photoRequired: true,
        },
        {
          text: 'A current safety data sheet is at hand for each product.',
          guidance: 'Pick three products and ask a worker to find their sheets.',
        },
        { text: 'The chemical inventory matches the products and quantities in the store.' },
        { text: 'Signs at the entrance show the hazards and the protective equipment required.' },
      ],
    },
    {
      name: 'Containers and storage',
      items: [
        {
          text: 'Containers are closed and free of leaks, bulges and corrosion.',
          guidance:
            'Do not move a container that is bulging, hot or crusted with crystals. Keep people away and tell the person in charge.',
          photoRequired: true,
        },
        {
          text: 'Incompatible chemicals are stored apart, with separate spill containment.',
          guidance:
            'Separate acids from bases, oxidizers from flammables, and bleach from acids and ammonia. See sections 7 and 10 of the safety data sheet.',
          photoRequired: true,
        },
        {
          text: 'Liquids stand in spill containment that can hold at least the largest container.',
          guidance:
            "Use the site's figure if it asks for more. Taps and valves must be over the containment too.",
          photoRequired: true,
        },
        {
          text: 'Spill containment is empty and intact, with its drain valve closed.',
          photoRequired: true,
        },
        {
          text: 'Flammable liquids are in a cabinet or store made for them, away from ignition sources.',
          photoRequired: true,
        },
        {
          text: 'Shelves are stable, with heavy and corrosive products below shoulder height.',
          photoRequired: true,
        },
        {
          text: 'Gas cylinders are upright and restrained, with their valves protected when not in use.',
          guidance: 'Check empty cylinders too.',
          photoRequired: true,
        },
        {
          text: 'Stored oxygen cylinders are separated from fuel gases, oil and grease.',
          photoRequired: true,
        },
        { text: 'Products are within their expiry date.' },
        {
          text: "The store's ventilation works and its vents are clear.",
          guidance: 'If you notice a strong smell or irritation, leave the store and report it.',
        },
        { text: 'Access to the store is limited to authorized people.' },
      ],
    },
    {
      name: 'Handling and waste',
      items: [
        {
          text: 'Metal containers are bonded and grounded while flammable liquid is transferred.',
          guidance:
            'Clamps must bite on bare metal. Choose N/A if no flammable liquid is transferred here.',
        },
        {
          text: 'Gloves, aprons and eye protection that suit the products are available.',
          guidance: 'See section 8 of the safety data sheet for the glove material.',
        },
        {
          text: 'Chemical waste is in closed, labelled containers in its designated area.',
          photoRequired: true,
        },
        { text: 'The area is free of food, drink and food containers used for chemicals.' },
      ],
    },
    {
      name: 'Emergency response',
      items: [
        {
          text: 'Eyewash stations and safety showers are close by, with a clear path to them.',
          guidance: 'Someone who cannot see must be able to get there within seconds.',
          photoRequired: true,
        },
        {
          text: 'Eyewash stations and safety showers give clean water and have a current test record.',
          guidance: 'Run plumbed units. Check the seal and expiry date of bottles.',
        },
        { text: 'The spill kit is complete and suits the products stored.', photoRequired: true },
        {
          text: 'Workers know what to do after a spill or a splash.',
          guidance: 'Ask one person whom they would call and where they would rinse.',
          required: false,
        },
      ],
    },
  ],
};
