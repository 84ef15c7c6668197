import { expect, test } from 'vitest';

import { getPaper } from './paper.js';

test.each(['US', 'CA', 'MX', 'CL'])('uses Letter in %s', (regionCode) => {
  expect(getPaper(regionCode)).toMatchObject({ width: 612, height: 792 });
});

test.each(['ES', 'PE', 'GB', null])('uses A4 in region %s', (regionCode) => {
  expect(getPaper(regionCode)).toMatchObject({ width: 595, height: 842 });
});
