import { getInviteLinkCode } from './inviteLinks';

test.each([
  ['https://pinfolk.example/invite/ABCD2345', 'ABCD2345'],
  ['https://pinfolk.example/invite/abcd2345/?fbclid=1#top', 'ABCD2345'],
  ['https://pinfolk.example/invite/ABCD2345.', 'ABCD2345'],
  ['pinfolk://invite/ABCD2345', 'ABCD2345'],
  ['exp://192.168.1.2:8081/--/invite/ABCD2345', 'ABCD2345'],
  ['https://pinfolk.example/invite/ABC', 'ABC'],
  ['https://pinfolk.example/places', null],
  ['https://pinfolk.example/places/new?website=example.com/invite/ABCD2345', null],
])('reads %s as %s', (url, expectedCode) => {
  expect(getInviteLinkCode(url)).toBe(expectedCode);
});
