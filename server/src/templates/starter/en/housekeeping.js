export default {
  name: 'Housekeeping',
  type: 'walkthrough',
  sections: [
    {
      name: 'Floors and walkways',
      items: [
        { text: 'Aisles and stairs are free of stored items.', photoRequired: true },
        {
          text: 'Floors are free of oil, water and loose debris.',
          guidance: 'Have a spill cordoned off before you move on, and note where it comes from.',
          photoRequired: true,
        },
        { text: 'Mats, gratings and drain covers lie flat and secure.', photoRequired: true },
        {
          text: 'Hoses and cables are coiled, hung up or covered where people walk.',
          photoRequired: true,
        },
        { text: 'Floor markings are easy to see.' },
        {
          text: 'Exits, extinguishers, eyewash stations and electrical panels are easy to reach.',
          guidance:
            'Nothing should have to be moved to get to them, even if it is there only for a moment.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Work areas',
      items: [
        { text: 'Workstations hold only what the current job needs.' },
        { text: 'Tools are put away after use, with blades and sharp edges covered.' },
        {
          text: 'Machines are free of leaks and of built-up chips and residue.',
          photoRequired: true,
        },
        {
          text: 'Beams, ducts and ledges are free of dust build-up.',
          guidance:
            'Wood, flour, plastic and metal dusts can explode. They should be removed with a suitable vacuum, never with compressed air.',
          photoRequired: true,
        },
        { text: 'Light fittings are clean and working.' },
      ],
    },
    {
      name: 'Storage',
      items: [
        { text: 'Materials are in their marked locations.', photoRequired: true },
        {
          text: 'Stacks are stable and within their height limit.',
          guidance: 'Look for leaning stacks, crushed boxes at the bottom and items that overhang.',
          photoRequired: true,
        },
        {
          text: 'Racks and shelves are loaded within their posted limits, with heavy items low down.',
          photoRequired: true,
        },
        {
          text: 'Pallets are undamaged and stored flat.',
          guidance: 'Look for broken boards and protruding nails.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Waste',
      items: [
        { text: 'Waste containers are emptied before they overflow.', photoRequired: true },
        { text: 'Waste is sorted into the correct labelled containers.' },
        {
          text: 'Oily rags are in closed metal containers.',
          guidance: 'A pile of oil-soaked rags can heat up and ignite by itself.',
          photoRequired: true,
        },
        { text: 'Strapping, wrap and offcuts are cleared away as work proceeds.' },
      ],
    },
    {
      name: 'Shared facilities',
      items: [
        {
          text: 'Toilets and washing areas are clean and supplied with soap and towels.',
          required: false,
        },
        { text: 'Eating areas are clean and free of work materials.', required: false },
        {
          text: 'The area is free of signs of pests.',
          guidance: 'Look for droppings, gnawed packaging and nests along walls and behind stock.',
          required: false,
          photoRequired: true,
        },
      ],
    },
  ],
};
