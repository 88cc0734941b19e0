import { scanReferences } from './object-references';

describe('scanReferences', () => {
  it('finds the references in arrays and nested dictionaries', () => {
    const references = scanReferences(
      '7 0 obj << /Dest [3 0 R /Fit] /A << /URI (a>>b) /Next 20 0 R >> >> endobj',
    );

    expect(references?.map(String)).toEqual(['3 0 R', '20 0 R']);
  });

  it.each([
    ['a stream', '<< /Length 0 >> stream'],
    ['a comment', '<< % >> endobj\n /AP 20 0 R >> endobj'],
    ['an escaped parenthesis', '<< /T (\\) >> endobj) /AP 20 0 R >> endobj'],
    ['an array that holds a delimiter', '<< /C [ >> << ] /AP 20 0 R >> endobj'],
    ['a reference across lines', '<< /AP 20\n0\nR >> endobj'],
    ['a dictionary that is cut off', '<< /Rect [0 0 9 9] /AP'],
  ])('leaves %s to the parser', (_description, text) => {
    expect(scanReferences(text)).toBeNull();
  });
});
