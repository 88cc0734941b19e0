/** Identifier octets, X.690 section 8.1.2. */
export const Tag = {
  boolean: 0x01,
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  null: 0x05,
  oid: 0x06,
  utf8String: 0x0c,
  ia5String: 0x16,
  utcTime: 0x17,
  generalizedTime: 0x18,
  bmpString: 0x1e,
  sequence: 0x30,
  set: 0x31,
} as const;

export const CONSTRUCTED_BIT = 0x20;
const CONTEXT_CLASS = 0x80;

export function getPrimitiveContextTag(tagNumber: number): number {
  return CONTEXT_CLASS | tagNumber;
}

export function getConstructedContextTag(tagNumber: number): number {
  return CONTEXT_CLASS | CONSTRUCTED_BIT | tagNumber;
}
