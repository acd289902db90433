import * as v from 'valibot';

import {
  createProfileFormSchema,
  emailFormSchema,
  parseCodeInput,
  signUpFormSchema,
} from './accountForms';

test.each([
  ['4', '', '4'],
  ['48291', '482913', '48291'],
  ['4829137', '482913', '482913'],
  [' 482 913 ', '', '482913'],
  ['４８２９１３', '', '482913'],
  ['For 15 minutes, your code is 482913.', '', '482913'],
  ['11482913', '11', '482913'],
  ['111111482913', '111111', '482913'],
])('the code input %j after %j becomes %j', (input, previousCode, expected) => {
  expect(parseCodeInput(input, previousCode)).toBe(expected);
});

test.each(['aino+places@example.co.uk', 'jörg@bücher.example'])('%j is an address', (email) => {
  expect(v.parse(emailFormSchema, { email })).toEqual({ email });
});

test.each(['aino', 'aino@example', 'aino@example,com', 'aino @example.com', 'aino@example..com'])(
  '%j is not an address',
  (email) => {
    expect(v.safeParse(emailFormSchema, { email }).success).toBe(false);
  },
);

test('a password keeps its spaces', () => {
  const values = { email: 'aino@example.com', password: ' correct horse ' };

  expect(v.parse(signUpFormSchema, values)).toEqual(values);
});

test.each([
  [{ displayName: '🍕'.repeat(40) }, undefined],
  [{ displayName: '🍕'.repeat(41) }, 'Keep it to 40 characters.'],
  [{ username: 'ai' }, 'Use 3 to 24 characters.'],
  [{ username: 'äiti' }, 'Use only the letters a–z, digits, dots and underscores.'],
  [{ phone: '040 123 4567' }, undefined],
  [{ phone: '123' }, 'Check the number. For one abroad, start with + and its country code.'],
])('the profile fields %j give the error %j', (fields, expectedMessage) => {
  const values = { displayName: 'Aino', username: 'aino', phone: '', ...fields };

  const { issues } = v.safeParse(createProfileFormSchema('FI'), values);

  expect(issues?.[0].message).toBe(expectedMessage);
});
