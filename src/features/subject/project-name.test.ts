import { MAX_PROJECT_NAME_LENGTH } from '@/core/project/schema';

import { createUniqueName } from './project-name';

test.each([
  [['CAFE'], 'New video'],
  [['New video'], 'New video 2'],
  [['New video 4', 'New video 2', 'New video'], 'New video 3'],
])('a new project beside %j is named %s', (existingNames, expected) => {
  expect(createUniqueName('New video', existingNames)).toBe(expected);
});

test('the numeric suffix fits within the maximum name length', () => {
  const name = 'a'.repeat(MAX_PROJECT_NAME_LENGTH);
  expect(createUniqueName(name, [name])).toBe(`${name.slice(2)} 2`);
});
