export default {
  name: 'General area safety',
  type: 'physical',
  sections: [
    {
      name: 'Access and walkways',
      items: [
        {
          text: 'Walkways and stairs are clear of obstructions and trip hazards.',
          guidance:
            'Walk the main route through the zone. Look for pallets, hoses, trailing cables and anything left on a step.',
          photoRequired: true,
        },
        {
          text: 'Floors are dry, clean and undamaged.',
          guidance:
            'Check around machines, drains and doors to the outside. Have a spill cordoned off before you move on.',
          photoRequired: true,
        },
        { text: 'Lighting is bright enough for the work, with no failed lamps.' },
      ],
    },
    {
      name: 'Emergency readiness',
      items: [
        {
          text: 'Emergency exits are marked, unobstructed and open from the inside without a key.',
          guidance:
            'Open each door and check that the far side is clear too. If a door is alarmed, tell the person in charge first.',
          photoRequired: true,
        },
        {
          text: 'Fire extinguishers are in position, easy to reach and within their service date.',
          guidance:
            'The pin and seal are intact, and the needle is in the green range where there is a gauge.',
          photoRequired: true,
        },
        {
          text: 'The first aid kit is marked, stocked and in date.',
          guidance:
            "Compare the contents with the kit's list, and check the dates on sterile items.",
        },
      ],
    },
    {
      name: 'Equipment and work practices',
      items: [
        {
          text: 'Machine guards are fitted and secure.',
          guidance:
            'Look only; do not reach toward moving parts. If a dangerous part is exposed, have the machine stopped.',
          photoRequired: true,
        },
        {
          text: 'Electrical panels, cables and plugs are intact, with no exposed conductors.',
          guidance: 'Do not touch damaged equipment. Keep people away and call an electrician.',
          photoRequired: true,
        },
        {
          text: 'Chemical containers are labelled and closed when not in use.',
          guidance: 'Include spray bottles, oil cans and anything filled from a larger container.',
          photoRequired: true,
        },
        {
          text: 'Everyone in the zone wears the protective equipment required there.',
          guidance:
            'Compare with the signs at the entrance. Include contractors and visitors, and describe the task instead of naming the person.',
        },
      ],
    },
  ],
};
