import fc from 'fast-check';

import { truncateProjectName } from './name';

test('an emoji at the limit is dropped whole', () => {
  expect(truncateProjectName('🐶'.repeat(40), ' copy')).toBe(`${'🐶'.repeat(37)} copy`);
});

test('a truncated name is a well-formed prefix within the limit', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 100, size: 'max' }), (name) => {
      const result = truncateProjectName(name);
      expect(result.length).toBeLessThanOrEqual(80);
      expect(result.length).toBeGreaterThanOrEqual(Math.min(79, name.length));
      expect([...name].slice(0, [...result].length).join('')).toBe(result);
    }),
    { seed: 1 },
  );
});
