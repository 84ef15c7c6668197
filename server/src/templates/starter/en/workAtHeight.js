export default {
  name: 'Work at height',
  type: 'physical',
  sections: [
    {
      name: 'Planning',
      items: [
        {
          text: 'The task has a current risk assessment, and a permit where the site requires one.',
          guidance: 'Check that the documents describe the work and the location that you see.',
        },
        { text: 'Workers are trained for the access and fall protection equipment that they use.' },
        {
          text: 'A rescue plan is ready, with the people and equipment that it needs.',
          guidance: 'Ask how someone hanging in a harness would be brought down within minutes.',
        },
        { text: 'Wind, weather and light are within the limits set for the task.' },
        { text: 'The area below the work is cordoned off.', photoRequired: true },
        {
          text: 'The work keeps the planned distance from power lines and moving machinery.',
          guidance:
            'Include overhead cranes. If the distance cannot be kept, the source must be isolated.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Edges and openings',
      items: [
        {
          text: 'Open edges have a secure top rail, middle rail and toe board.',
          guidance:
            'Inspect from a protected position. If someone can fall, have the work stopped.',
          photoRequired: true,
        },
        {
          text: 'Floor openings are guarded, or have fixed and marked covers.',
          photoRequired: true,
        },
        {
          text: 'Skylights and fragile roof areas are marked and protected.',
          guidance: 'Treat a roof as fragile until someone competent has confirmed that it is not.',
          photoRequired: true,
        },
        { text: 'Tools and materials are secured against falling.' },
      ],
    },
    {
      name: 'Ladders',
      items: [
        {
          text: 'Ladders have sound rails, rungs, feet and locks.',
          guidance: 'Tag a damaged ladder and have it removed from use.',
          photoRequired: true,
        },
        { text: 'Ladders stand on firm, level ground.', photoRequired: true },
        {
          text: 'Leaning ladders are secured and set at a safe angle.',
          guidance:
            'About one unit out for every four up. An access ladder extends about 1 m (3 ft) above the landing.',
          photoRequired: true,
        },
        {
          text: 'Ladder users keep three points of contact, without overreaching or standing on the top steps.',
        },
      ],
    },
    {
      name: 'Scaffolds and lifting platforms',
      items: [
        {
          text: 'Scaffolds carry a current inspection tag.',
          guidance: 'A new inspection is due after an alteration, an impact or severe weather.',
          photoRequired: true,
        },
        {
          text: 'Scaffolds stand on sound footings and are braced and tied as designed.',
          photoRequired: true,
        },
        {
          text: 'Scaffold platforms are fully decked and have a safe means of access.',
          photoRequired: true,
        },
        { text: 'Mobile towers have their wheels locked, and are moved only with nobody on them.' },
        { text: 'Lifting platforms have a current inspection and a recorded pre-use check.' },
        {
          text: 'Lifting platforms stand on firm ground, within their load and slope limits.',
          guidance: 'Look for drain covers and soft ground under the wheels and outriggers.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Harnesses and anchors',
      items: [
        {
          text: 'Harnesses and lanyards are undamaged and within their inspection date.',
          guidance:
            'Look for cuts, burns, loose stitching and an opened energy absorber. Equipment that has stopped a fall is withdrawn.',
          photoRequired: true,
        },
        { text: 'Workers who need a harness wear it snugly and stay attached at all times.' },
        {
          text: 'Lanyards are attached to anchors designated for fall protection.',
          guidance:
            'Pipes, cable trays and handrails are not anchors unless they have been rated as such.',
          photoRequired: true,
        },
        {
          text: 'There is enough clear distance below to stop a fall before impact.',
          guidance:
            "Add the lanyard, the opened energy absorber, the worker's height and the manufacturer's safety margin.",
        },
      ],
    },
  ],
};
