import { countCodePoints } from './text';

test('80 emoji have a length of 80', () => {
  expect(countCodePoints('🍕'.repeat(80))).toBe(80);
});
