import { createPdfFileName } from './outgoing-file';

it.each([
  ['Leave request', 'Leave request.pdf'],
  ['DD 2875: Nguyễn / Ярослав', 'DD 2875 Nguyễn Ярослав.pdf'],
  ['../../secrets', 'secrets.pdf'],
  ['two\r\nlines\0', 'two lines.pdf'],
  ['invoice\u202Efdp.exe', 'invoice fdp.exe.pdf'],
  ['Form.PDF', 'Form.pdf'],
  ['100% of #4', '100% of #4.pdf'],
  ['???', 'Document.pdf'],
  ['😀'.repeat(100), `${'😀'.repeat(50)}.pdf`],
])('names the file of title %j', (title, expectedName) => {
  expect(createPdfFileName(title)).toBe(expectedName);
});
