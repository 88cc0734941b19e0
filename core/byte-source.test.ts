import { appendToSource, createMemorySource, readChunks, truncateSource } from './byte-source';

const source = createMemorySource(Uint8Array.of(0, 1, 2, 3));

describe('truncateSource', () => {
  it('reads nothing beyond the truncated size', () => {
    expect(truncateSource(source, 2).readRange(1, 10)).toEqual(Uint8Array.of(1));
  });
});

describe('appendToSource', () => {
  it.each([
    { range: 'inside the source', offset: 1, length: 2, expected: [1, 2] },
    { range: 'across the boundary', offset: 3, length: 2, expected: [3, 4] },
    { range: 'inside the suffix', offset: 4, length: 1, expected: [4] },
    { range: 'beyond the end', offset: 5, length: 10, expected: [5] },
  ])('reads a range $range', ({ offset, length, expected }) => {
    const appendedSource = appendToSource(source, Uint8Array.of(4, 5));

    expect([...appendedSource.readRange(offset, length)]).toEqual(expected);
  });
});

describe('readChunks', () => {
  it('splits a large range into chunks that cover it exactly', () => {
    const chunks = [...readChunks(createMemorySource(new Uint8Array(600_000)), 10, 550_010)];

    expect(chunks.map((chunk) => chunk.length)).toEqual([262_144, 262_144, 25_712]);
  });
});
