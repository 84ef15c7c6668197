import { HAZARDS } from './hazards.js';

function defineZone(name, { hazardNames, ...round }) {
  return {
    name,
    round: { equipmentId: '', ...round, hazards: hazardNames.map((key) => HAZARDS[key]) },
  };
}

/**
 * The demo team's sites. Each zone has one recurring round. `userIndex` selects its inspector from
 * the team's users, of whom the first is the supervisor.
 */
export const DEMO_SITES = [
  {
    name: 'Riverside Mill',
    zones: [
      defineZone('Rolling Line', {
        templateName: 'General area safety',
        intervalDays: 7,
        userIndex: 1,
        hazardNames: ['oilLeak', 'missingExtinguisher', 'damagedCable'],
      }),
      defineZone('Finishing Shop', {
        templateName: 'Machine guarding and lockout',
        equipmentId: 'Conveyor CV-12',
        intervalDays: 14,
        userIndex: 1,
        hazardNames: ['missingGuard'],
      }),
      defineZone('Switch Room', {
        templateName: 'Electrical safety',
        intervalDays: 28,
        userIndex: 0,
        hazardNames: ['openPanel', 'damagedCable'],
      }),
      defineZone('Crane Gantry', {
        templateName: 'Work at height',
        intervalDays: 28,
        userIndex: 1,
        hazardNames: ['brokenGuardrail'],
      }),
      defineZone('Melt Shop', {
        templateName: 'Personal protective equipment (PPE)',
        intervalDays: 28,
        userIndex: 0,
        hazardNames: [],
      }),
    ],
  },
  {
    name: 'Eastgate Coating Plant',
    zones: [
      defineZone('Chemical Store', {
        templateName: 'Chemical storage',
        intervalDays: 14,
        userIndex: 2,
        hazardNames: ['leakingDrum', 'looseCylinders'],
      }),
      defineZone('Paint Line', {
        templateName: 'Fire safety',
        intervalDays: 28,
        userIndex: 0,
        hazardNames: ['blockedExit', 'missingExtinguisher'],
      }),
    ],
  },
  {
    name: 'Harbour Warehouse',
    zones: [
      defineZone('Loading Bay', {
        templateName: 'Forklifts and loading',
        equipmentId: 'Forklift FL-03',
        intervalDays: 14,
        userIndex: 2,
        hazardNames: ['bentRacking'],
      }),
      defineZone('Packing Hall', {
        templateName: 'Housekeeping',
        intervalDays: 7,
        userIndex: 2,
        hazardNames: ['overflowingWaste', 'blockedExit', 'oilLeak'],
      }),
    ],
  },
];
