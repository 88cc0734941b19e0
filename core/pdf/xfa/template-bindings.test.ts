import { parseXfaTemplate, type XfaTemplate } from './template-bindings';

function parseRootSubform(contentXml: string): XfaTemplate {
  return parseXfaTemplate(`<template><subform name="form"\n>${contentXml}</subform\n></template>`);
}

describe('parseXfaTemplate', () => {
  it.each([
    [
      'a named subform adds a data level',
      '<subform name="p"><field name="a"/></subform>',
      'p[0].a[0]',
      '/p[0]/a[0]',
    ],
    ['an unnamed subform adds none', '<subform><field name="a"/></subform>', '#subform[0].a[0]', '/a[0]'],
    ['an area adds none', '<area name="box"><field name="a"/></area>', 'box[0].a[0]', '/a[0]'],
    [
      'an unbound subform adds none',
      '<subform name="p"><field name="a"/><bind match="none"/></subform>',
      'p[0].a[0]',
      '/a[0]',
    ],
    ['a repeated name takes the next node', '<field name="a"/><field name="a"/>', 'a[1]', '/a[1]'],
    [
      'an unbound field uses up no node',
      '<field name="a"><bind match="none"/></field><field name="a"/>',
      'a[1]',
      '/a[0]',
    ],
    [
      'a global field binds under the root',
      '<subform name="p"><field name="a"><bind match="global"/></field></subform>',
      'p[0].a[0]',
      '/a[0]',
    ],
    [
      'a data reference names its node',
      '<field name="a"><bind match="dataRef" ref="$.b"/></field>',
      'a[0]',
      '/b[0]',
    ],
    ['an exclusion group has one node', '<exclGroup name="g"><field name="a"/></exclGroup>', 'g[0]', '/g[0]'],
    [
      'a master page may share a name with a subform',
      '<pageSet><pageArea name="p"/></pageSet><subform name="p"><field name="a"/></subform>',
      'p[0].a[0]',
      '/p[0]/a[0]',
    ],
    ['a name may contain a period', '<field name="a.b"/>', 'a\\.b[0]', '/a.b[0]'],
  ])('%s', (_rule, contentXml, fieldName, dataPath) => {
    expect(parseRootSubform(contentXml).getBinding(`form[0].${fieldName}`)).toMatchObject({ dataPath });
  });

  it.each([
    '<subform name="p"><field name="a"><bind match="dataRef" ref="$record.x[*]"/></field></subform>',
    '<subform name="p"><field name="a"/><bind match="dataRef" ref="$record.x[*]"/></subform>',
  ])('reports any other binding as unsupported: %s', (contentXml) => {
    expect(parseRootSubform(contentXml).getBinding('form[0].p[0].a[0]').kind).toBe('unsupported');
  });

  it.each([
    ['<calculate><script\n>Sum(a[*])</script></calculate>', true],
    ['<calculate override="error"/>', false],
  ])('finds whether %s calculates', (calculateXml, expected) => {
    expect(parseRootSubform(`<field name="a">${calculateXml}</field>`).hasCalculations).toBe(expected);
  });
});
