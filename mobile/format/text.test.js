import { joinParts } from './text.js';

test('joinParts leaves out empty parts and their separators', () => {
  expect(joinParts('', 'Boiler Room', null, false, 'Plant North')).toBe(
    'Boiler Room · Plant North',
  );
});
