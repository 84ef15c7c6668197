export default {
  name: 'Fire safety',
  type: 'physical',
  sections: [
    {
      name: 'Escape routes',
      items: [
        {
          text: 'Escape routes are clear over their full width.',
          guidance:
            'Follow each route from the farthest workstation to the outside, stairwells included.',
          photoRequired: true,
        },
        {
          text: 'Exit doors open easily from the inside without a key or code.',
          guidance: 'Try each door. If it is alarmed, tell the person in charge first.',
          photoRequired: true,
        },
        {
          text: 'The area outside each exit is clear.',
          guidance: 'Look for parked vehicles, bins, stored material, ice and locked gates.',
          photoRequired: true,
        },
        { text: 'Exit signs show the way at every door and change of direction.' },
        {
          text: 'Fire doors are undamaged, and close and latch by themselves.',
          guidance:
            'Release the door from half open. A wedge or tie is non-compliant; a holder that the alarm releases is acceptable.',
          photoRequired: true,
        },
        {
          text: 'Emergency lights come on when tested.',
          guidance:
            'Use the test button or key switch. For a central system, check the latest test record.',
        },
      ],
    },
    {
      name: 'Detection and alarm',
      items: [
        {
          text: 'The fire alarm panel shows normal, with no faults or disabled zones.',
          guidance: 'Note any message on the display and how long it has been there.',
          photoRequired: true,
        },
        {
          text: 'Manual alarm points are visible, undamaged and easy to reach.',
          photoRequired: true,
        },
        {
          text: 'Smoke and heat detectors are uncovered and undamaged.',
          guidance: 'Look for caps, tape or bags left on after dusty work or painting.',
          photoRequired: true,
        },
        {
          text: 'Alarm tests are recorded at the interval that the site has set.',
          guidance: 'The record should confirm that the alarm can be heard or seen in noisy areas.',
        },
      ],
    },
    {
      name: 'Firefighting equipment',
      items: [
        {
          text: 'Extinguishers are at their marked positions and easy to reach.',
          photoRequired: true,
        },
        {
          text: 'Extinguishers are charged, sealed and undamaged.',
          guidance:
            'Check the gauge, pin, seal, hose and body. A carbon dioxide extinguisher has no gauge: look for its recorded weight.',
          photoRequired: true,
        },
        { text: 'Extinguishers are within their service date.', photoRequired: true },
        {
          text: 'The extinguisher types suit what could burn in the zone.',
          guidance:
            'Consider flammable liquids, live electrical equipment, cooking oil and combustible metals.',
        },
        {
          text: 'Hose reels, hydrants and fire service connections are undamaged and easy to reach.',
          photoRequired: true,
        },
        {
          text: 'Sprinkler heads are clean and undamaged, with clear space below them.',
          guidance:
            'Use the clearance or maximum storage height set for the system. Nothing should hang from the pipes.',
          photoRequired: true,
        },
        {
          text: 'Sprinkler control valves are secured in the open position.',
          guidance: 'Read the position indicator. Do not operate the valve.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Fire prevention',
      items: [
        {
          text: 'Combustible material is stored away from heaters, hot surfaces and electrical panels.',
          photoRequired: true,
        },
        {
          text: 'Flammable liquids are in closed containers, and in their cabinet or store when not in use.',
          photoRequired: true,
        },
        {
          text: 'Hot work has a valid permit and a fire watch.',
          guidance:
            'Covers welding, cutting and grinding outside a designated bay. Choose N/A if none is under way.',
        },
        {
          text: 'Smoking is confined to the designated areas.',
          guidance: 'Look for cigarette ends near doors, docks and waste containers.',
        },
      ],
    },
    {
      name: 'Emergency organization',
      items: [
        { text: 'The posted evacuation plan matches the current layout.' },
        { text: 'The assembly point is marked and clear of traffic.' },
        {
          text: 'Workers know how to raise the alarm and where to assemble.',
          guidance: 'Ask two people, if possible including a new worker or a contractor.',
          required: false,
        },
        {
          text: 'An evacuation drill is recorded for every shift within the interval that the site has set.',
          required: false,
        },
      ],
    },
  ],
};
