export default {
  name: 'Electrical safety',
  type: 'physical',
  sections: [
    {
      name: 'Panels and switch rooms',
      items: [
        {
          text: 'Panel doors and covers are closed and secured.',
          guidance:
            'This is a visual check. Do not remove covers or touch conductors. If live parts are exposed, keep people away and call an electrician.',
          photoRequired: true,
        },
        {
          text: 'The working space in front of each panel is clear.',
          guidance:
            'A person must be able to open the door fully and reach the main switch without moving anything.',
          photoRequired: true,
        },
        {
          text: 'Unused openings in panels and junction boxes are blanked off.',
          photoRequired: true,
        },
        {
          text: 'Panels carry a voltage warning, and breakers and disconnect switches are labelled with what they supply.',
        },
        {
          text: 'Panels are free of signs of overheating.',
          guidance:
            'Look for scorching or melted plastic, and notice crackling or a burning smell. Report any of these at once.',
          photoRequired: true,
        },
        {
          text: 'Enclosures are dry and free of corrosion and dust build-up.',
          photoRequired: true,
        },
        { text: 'Switch rooms are locked against unauthorized entry.' },
        { text: 'Switch rooms are free of stored material.', photoRequired: true },
      ],
    },
    {
      name: 'Wiring and outlets',
      items: [
        {
          text: 'Cable insulation is intact, with no taped joints or bare conductors.',
          guidance: 'Look closely where cables bend, cross an edge or enter a plug or machine.',
          photoRequired: true,
        },
        { text: 'Conduits and cable trays are secure and undamaged.', photoRequired: true },
        { text: 'Outlets and switches are firmly fixed, with intact covers.', photoRequired: true },
        {
          text: 'Flexible cables are routed clear of traffic, water, heat and sharp edges.',
          photoRequired: true,
        },
        {
          text: 'Extension cords are in temporary use only, each plugged directly into a fixed outlet.',
          guidance:
            'Chained power strips, cords fixed to walls and reels used while still wound are non-compliant.',
          photoRequired: true,
        },
        {
          text: 'Visible grounding (earthing) conductors are connected and undamaged.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Portable equipment',
      items: [
        {
          text: 'Power tools have intact housings, plugs and cords.',
          guidance: "Unplug a tool before you handle it. Include contractors' tools.",
          photoRequired: true,
        },
        { text: 'Portable equipment is within its inspection date.' },
        {
          text: 'Outlets in wet or outdoor locations have ground-fault protection (RCD or GFCI) with a current test record.',
          guidance:
            'The test button cuts the power. Press it only with the agreement of the person in charge.',
        },
        {
          text: 'Equipment in wet, dusty or explosive atmospheres is rated for that location.',
          guidance: "Compare the rating plate with the site's classification of the area.",
        },
      ],
    },
    {
      name: 'Safe work',
      items: [
        {
          text: 'Electrical work is done only by people authorized for it.',
          guidance: 'Compare a recent work order with the list of authorized people.',
        },
        {
          text: 'Circuits being worked on are isolated, locked and proved dead.',
          guidance:
            'Ask the electrician how the absence of voltage was tested. Choose N/A if no work is under way.',
        },
        { text: 'Insulating gloves, mats and tools are undamaged and within their test date.' },
        { text: 'Up-to-date circuit diagrams are available to the electricians.', required: false },
      ],
    },
  ],
};
