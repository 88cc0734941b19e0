import { replaceDataValues } from './datasets';

function fillDatasets(dataXml: string, dataPath: string, value: string): string | null {
  return replaceDataValues(
    `<datasets><data><form>${dataXml}</form></data></datasets>`,
    'form',
    new Map([[dataPath, value]]),
  );
}

describe('replaceDataValues', () => {
  it('writes non-ASCII text, but not element names, as character references', () => {
    expect(fillDatasets('', '/año[0]', 'Łukasz')).toContain('<año>&#321;ukasz</año>');
  });

  it('leaves a CDATA section as it is', () => {
    expect(fillDatasets('<note><![CDATA[a > é]]></note>', '/name[0]', 'Kim')).toContain('<![CDATA[a > é]]>');
  });
});
