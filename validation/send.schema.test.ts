import { sendFormSchema } from './send.schema';

function parseForm(otherAddresses: string, selectedEmails: string[] = []) {
  return sendFormSchema.safeParse({ selectedEmails, otherAddresses, message: '' });
}

it.each([
  'a@x.gov, b@x.gov',
  ' A@X.gov;b@x.gov; ',
  'a@x.gov\nb@x.gov',
  'a@x.gov, Jo Park <b@x.gov>',
  'Kim, Alex J CIV (USA) <a@x.gov>; "Park, Jo" <b@x.gov>',
])('reads two addresses from %j', (text) => {
  expect(parseForm(text).data?.recipients).toEqual(['a@x.gov', 'b@x.gov']);
});

it.each(['a@x.gov, b', 'Jo Park <b.x.gov>', 'a@x'])('refuses %j instead of dropping a recipient', (text) => {
  expect(parseForm(text).error?.issues).toMatchObject([{ message: 'send.addressesInvalid' }]);
});

it('lists a selected signer once when the address is also typed', () => {
  expect(parseForm('A@x.gov', ['a@x.gov']).data?.recipients).toEqual(['a@x.gov']);
});

it('requires a recipient', () => {
  expect(parseForm(' ').error?.issues).toMatchObject([{ message: 'send.recipientRequired' }]);
});
