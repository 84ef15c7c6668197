export default {
  name: 'Machine guarding and lockout',
  type: 'physical',
  sections: [
    {
      name: 'Guards',
      items: [
        {
          text: 'Guards prevent contact with the point where the machine cuts, presses or forms.',
          guidance:
            'Judge by eye whether a hand could pass over, under, around or through the guard. Never test this by reaching in.',
          photoRequired: true,
        },
        {
          text: 'Belts, chains, gears, shafts and couplings are enclosed.',
          guidance: 'Check the back and underside of the machine too.',
          photoRequired: true,
        },
        {
          text: 'Nip points on rollers and conveyors are guarded.',
          guidance:
            'Look at the head and tail pulleys, the return rollers and each transfer point.',
          photoRequired: true,
        },
        {
          text: 'Fixed guards have all their fasteners and need a tool to remove.',
          photoRequired: true,
        },
        {
          text: 'Guards and viewing panels are undamaged and give a clear view of the work.',
          photoRequired: true,
        },
        { text: 'Screens contain sparks, chips and splashes.', photoRequired: true },
        {
          text: 'Grinding wheels are undamaged, with the work rest and spark guard set close to the wheel.',
          guidance: 'Check with the wheel stopped, against the gaps that the manufacturer gives.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Controls and safety devices',
      items: [
        {
          text: 'Interlocks are free of bypasses.',
          guidance:
            'Look for tape, magnets, cable ties and spare actuators. Have a machine with a bypass stopped.',
          photoRequired: true,
        },
        {
          text: 'The machine cannot start while an interlocked guard is open.',
          guidance: 'Ask the operator to show this from a standstill, with everyone clear.',
        },
        {
          text: 'Light curtains, safety mats and two-hand controls pass their routine test.',
          guidance:
            "The operator runs the manufacturer's test. A light curtain is tested with its test piece, never a hand.",
        },
        {
          text: 'Emergency stops are marked, undamaged and within reach of each work position.',
          photoRequired: true,
        },
        { text: 'Emergency stops have a current test record.' },
        {
          text: 'The machine needs a deliberate restart after an emergency stop or a power cut.',
          guidance:
            'Releasing the stop button alone must not start any movement. Use the test record if the machine cannot be stopped now.',
        },
        {
          text: 'Controls are labelled and protected from accidental operation.',
          guidance: 'Foot pedals need a cover, and start buttons a collar or recess.',
        },
      ],
    },
    {
      name: 'Lockout',
      items: [
        {
          text: 'A lockout procedure for this machine lists every energy source.',
          guidance:
            'Consider electricity, compressed air, hydraulics, steam, gas, springs and raised parts.',
        },
        { text: 'Isolation points are labelled and can be locked.', photoRequired: true },
        { text: 'Personal locks, tags, hasps and valve covers are available nearby.' },
        {
          text: 'Each person servicing the machine has fitted their own lock and a tag with their name.',
          guidance: 'Count the people and the locks. Choose N/A if no servicing is under way.',
          photoRequired: true,
        },
        {
          text: 'Stored energy is released or blocked, and the isolation is verified, before work starts.',
          guidance:
            'Ask how pressure was bled, how raised parts were supported and how a start was attempted.',
        },
        {
          text: 'Jams are cleared and parts are cleaned only with the machine isolated.',
          guidance: 'Ask the operator to describe what they did at the last jam.',
        },
      ],
    },
    {
      name: 'Operators',
      items: [
        { text: 'Operators are trained and authorized for this machine.' },
        {
          text: 'Hair, clothing and jewellery are secured so that they cannot be caught.',
          guidance: 'Gloves are also a hazard near rotating spindles, drills and lathes.',
        },
        { text: 'Pre-use checks are recorded for the current shift.', required: false },
      ],
    },
  ],
};
