export default {
  name: 'Personal protective equipment (PPE)',
  type: 'walkthrough',
  sections: [
    {
      name: 'Requirements and supply',
      items: [
        { text: 'Signs at each entrance show the PPE required in the zone.', photoRequired: true },
        {
          text: 'The required PPE matches the hazards of the work done today.',
          guidance:
            'Compare with the risk assessment. Ask whether any product, tool or task is new.',
        },
        { text: 'Replacement PPE is available on every shift, in sizes that fit the workers.' },
        { text: 'Visitors and contractors receive the required PPE before they enter.' },
      ],
    },
    {
      name: 'Use',
      items: [
        {
          text: 'Head protection is worn where required.',
          guidance:
            'In this section, describe the task instead of naming the person, and ask why the PPE is not worn. Choose N/A for PPE that the zone does not need.',
        },
        {
          text: 'Eye and face protection suits the task.',
          guidance:
            'Safety glasses alone are not enough for grinding, welding or pouring corrosive liquids.',
        },
        {
          text: 'Hearing protection is worn correctly in marked noise areas.',
          guidance:
            'Plugs are fully inserted, and muffs seal around the ear. Music earphones are not protection.',
        },
        {
          text: 'Gloves suit the hazard being handled.',
          guidance:
            'Check the cut, heat or chemical rating. Gloves must not be worn where rotating parts could catch them.',
        },
        { text: 'Safety footwear is worn and fastened.' },
        { text: 'High-visibility clothing is worn where vehicles operate.' },
        {
          text: 'Respirators have the right filter for the hazard and seal against the face.',
          guidance:
            'Facial hair under the seal makes a tight-fitting mask leak. A dust filter does not stop gas or vapour.',
        },
        { text: 'Protective clothing is worn for hot work and chemical handling.' },
      ],
    },
    {
      name: 'Condition and storage',
      items: [
        {
          text: 'Helmets are free of cracks and dents, and within their service life.',
          guidance: 'Check the straps and the date stamped inside the shell.',
          photoRequired: true,
        },
        {
          text: 'Lenses and visors are clean and clear enough to see through.',
          photoRequired: true,
        },
        {
          text: 'Gloves, footwear and clothing are free of holes and heavy contamination.',
          photoRequired: true,
        },
        { text: 'Respirator filters are changed on schedule.' },
        {
          text: 'Reusable PPE is stored clean and dry, away from contaminants.',
          guidance: 'Respirators belong in a closed bag or box.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Training',
      items: [
        {
          text: 'Workers can show how to check, fit and remove their PPE.',
          guidance: 'Ask one or two people to show you.',
          required: false,
        },
        {
          text: 'Each wearer of a tight-fitting respirator has a current fit test for that model.',
          required: false,
        },
        { text: 'Workers know how to get damaged PPE replaced.', required: false },
      ],
    },
  ],
};
