import { formatDisplayName } from './display-name';

it.each([
  ['KIM.ALEX.J.1234567890', 'Alex J. Kim'],
  ['KIM.ALEX.1234567890', 'Alex Kim'],
  ['KIM.ALEX..1234567890', 'Alex Kim'],
  ['KIM.ALEX.NMN.1234567890', 'Alex Kim'],
  ["O'BRIEN-DIAZ.MARY ANN.LOUISE.1234567890", "Mary Ann Louise O'Brien-Diaz"],
  ['MCDONALD.JOHN.PAUL.JR.1234567890', 'John Paul McDonald Jr.'],
  ['LEE.SAM.III.1234567890', 'Sam Lee III'],
  ['Nguyễn Văn An', 'Nguyễn Văn An'],
  ['www.example.gov', 'www.example.gov'],
])('formats %s as %s', (commonName, expected) => {
  expect(formatDisplayName(commonName)).toBe(expected);
});
