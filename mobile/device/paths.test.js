import { assertValidPath } from './paths.js';

test.each(['photos/4f9a-2c.jpg', 'reports/Almacén-Nº-2_Łódź.pdf', 'reports/倉庫.pdf', 'reports'])(
  'accepts %p',
  (path) => {
    expect(() => assertValidPath(path)).not.toThrow();
  },
);

test.each(['', '.', '..', 'photos/../..', '/photos', 'photos//a.jpg', 'file:///photos/a.jpg'])(
  'rejects %p, which is not an entry inside the document directory',
  (path) => {
    expect(() => assertValidPath(path)).toThrow(`path "${path}"`);
  },
);

test.each(['zone[2].pdf', 'a|b.pdf'])('rejects %p, on which Android throws', (path) => {
  expect(() => assertValidPath(path)).toThrow(`path "${path}"`);
});
