export default {
  name: 'Forklifts and loading',
  type: 'physical',
  sections: [
    {
      name: 'Forklift condition',
      items: [
        {
          text: 'The pre-use check is recorded for the current shift.',
          guidance:
            "Enter the forklift's number as the equipment ID. Inspect it parked, with the forks down and the brake on.",
        },
        {
          text: 'Forks, mast and chains are free of cracks, bends and visible wear.',
          guidance:
            'Look at the heel of each fork and at its locking pin. Keep your hands out of the mast.',
          photoRequired: true,
        },
        { text: 'Wheels and tyres are secure and undamaged.', photoRequired: true },
        {
          text: 'The forklift is free of hydraulic, fuel and battery leaks.',
          guidance: 'Look at the floor beneath it. Never feel for a hydraulic leak with your hand.',
          photoRequired: true,
        },
        {
          text: 'The service brake, parking brake and steering work.',
          guidance:
            'Ask the operator to show them in a clear area. A forklift that fails is taken out of service.',
        },
        { text: 'The horn, lights and reversing alarm work.' },
        {
          text: 'The overhead guard, load backrest and seat belt are undamaged.',
          photoRequired: true,
        },
        {
          text: 'The capacity plate is legible and covers any attachment fitted.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Operation',
      items: [
        { text: 'Operators are trained and authorized for the type of forklift that they drive.' },
        { text: 'Operators wear the seat belt and carry no passengers.' },
        {
          text: 'Operators keep to the speed limit and sound the horn at blind corners.',
          guidance: 'Watch for a few minutes from a protected position.',
        },
        {
          text: 'Loads are stable, within the rated capacity and carried low.',
          guidance: 'When a load blocks the view ahead, the operator reverses or has a guide.',
        },
        {
          text: 'Unattended forklifts are parked clear of exits, with the forks down, the brake on and the key removed.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Traffic routes',
      items: [
        {
          text: 'Barriers or clear markings separate pedestrians from vehicles.',
          guidance: 'Check where doors and stairs open onto a vehicle route.',
          photoRequired: true,
        },
        {
          text: 'Crossings and blind corners have mirrors, signs or warning lights.',
          photoRequired: true,
        },
        { text: 'Driving surfaces are free of potholes, spills and debris.', photoRequired: true },
        {
          text: 'Racking uprights and their guards are free of impact damage.',
          guidance:
            'If an upright is bent or torn, keep people out of the bay and have it assessed.',
          photoRequired: true,
        },
      ],
    },
    {
      name: 'Loading dock',
      items: [
        { text: 'Vehicles are restrained or chocked before loading starts.', photoRequired: true },
        { text: 'A signal or key control stops a driver from leaving during loading.' },
        {
          text: 'Trailer floors and supports are checked before a forklift drives in.',
          guidance: 'An uncoupled trailer needs support at the front so that it cannot tip.',
        },
        {
          text: 'Dock plates and levellers are undamaged and rest securely on the vehicle bed.',
          photoRequired: true,
        },
        {
          text: 'Dock edges that are not in use are closed by a door or barrier.',
          photoRequired: true,
        },
        { text: 'Visiting drivers wait in a designated safe area.' },
      ],
    },
    {
      name: 'Charging and refuelling',
      items: [
        { text: 'Charging and refuelling areas are ventilated and free of ignition sources.' },
        {
          text: 'Charger cables and connectors are undamaged and stored off the floor.',
          photoRequired: true,
        },
        {
          text: 'An eyewash, face shield and acid-resistant gloves are at hand where batteries are serviced.',
          guidance: 'Choose N/A where all batteries are sealed.',
        },
        { text: 'Spare gas cylinders are secured in a ventilated store.', photoRequired: true },
      ],
    },
  ],
};
