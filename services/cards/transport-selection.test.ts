import { createTestCard } from '@/dev/testing/test-card';

import { selectTransport } from './transport-selection';

const { transports } = createTestCard().simulator;

it.each([
  { wired: 'ready', nfc: 'ready', isContactlessCard: true, chosenKind: null, expected: 'wired' },
  { wired: 'cardMissing', nfc: 'ready', isContactlessCard: true, chosenKind: null, expected: 'wired' },
  { wired: 'readerMissing', nfc: 'ready', isContactlessCard: true, chosenKind: null, expected: 'nfc' },
  { wired: 'readerMissing', nfc: 'disabled', isContactlessCard: true, chosenKind: null, expected: 'nfc' },
  {
    wired: 'readerMissing',
    nfc: 'unsupported',
    isContactlessCard: true,
    chosenKind: null,
    expected: 'wired',
  },
  { wired: 'readerMissing', nfc: 'ready', isContactlessCard: false, chosenKind: null, expected: 'wired' },
  { wired: 'ready', nfc: 'unsupported', isContactlessCard: false, chosenKind: 'nfc', expected: 'nfc' },
] as const)('selects the transport for %j', ({ wired, nfc, expected, ...preferences }) => {
  const states = [
    { transport: transports.wired, status: wired },
    { transport: transports.nfc, status: nfc },
  ];

  expect(selectTransport(states, preferences)?.transport.kind).toBe(expected);
});
