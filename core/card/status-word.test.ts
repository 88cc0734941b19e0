import { createStatusError, parseRetryCount } from './status-word';

it.each([
  ['6700', 'cardCommandRejected'],
  ['6882', 'secureMessagingFailed'],
  ['6982', 'cardAccessDenied'],
  ['6983', 'cardLocked'],
  ['6985', 'cardAccessDenied'],
  ['6987', 'secureMessagingFailed'],
  ['6988', 'secureMessagingFailed'],
  ['6A80', 'cardCommandRejected'],
  ['6A81', 'cardFunctionUnsupported'],
  ['6A82', 'cardObjectMissing'],
  ['6A86', 'cardCommandRejected'],
  ['6A88', 'cardCommandRejected'],
  ['6D00', 'cardFunctionUnsupported'],
  ['6E00', 'cardFunctionUnsupported'],
  ['6F00', 'cardCommandRejected'],
])('maps status word %s to %s', (statusWord, code) => {
  expect(createStatusError('GET DATA', Number.parseInt(statusWord, 16))).toMatchObject({
    code,
    details: { statusWord },
  });
});

it.each([
  ['63C0', 0],
  ['63C2', 2],
  ['63CA', 10],
  ['6302', 2],
  ['6300', null],
  ['6983', null],
])('reads the retry count of %s as %s', (statusWord, expectedCount) => {
  expect(parseRetryCount(Number.parseInt(statusWord, 16))).toBe(expectedCount);
});
