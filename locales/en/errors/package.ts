import type { PackageErrorCode } from '@/core/package/package-error';

import type { ErrorText } from './error-text.type';

export const packageErrors = {
  requiredFieldEmpty: {
    title: 'A required field is empty',
    description: 'Fill in “{{fieldLabel}}”, then try again.',
  },
  textDoesNotFit: {
    title: 'Some text doesn’t fit',
    description: 'The text for “{{fieldLabel}}” is too long for its box. Shorten it, then try again.',
  },
  invalidOption: {
    title: 'That choice isn’t available',
    description: 'Choose one of the listed options for “{{fieldLabel}}”.',
  },
  unsupportedCharacters: {
    title: 'Some characters can’t be used',
    description: 'Remove {{characters}} from “{{fieldLabel}}”. Latin, Greek and Cyrillic letters work.',
  },
  documentModified: {
    title: 'Document changed',
    description:
      'This copy was changed after it was prepared or signed, so it can’t be signed. Ask the sender for the original.',
  },
  signingNotPermitted: {
    title: 'This document doesn’t allow that',
    description:
      'Its publisher or an earlier signer restricted new signatures and fields. Use its own empty signature fields, or ask for an unsigned copy.',
  },
  flatteningNotPermitted: {
    title: 'This form can’t be flattened',
    description: 'Its publisher doesn’t allow printed copies. Export the signed PDF instead.',
  },
  packageInProgress: {
    title: 'This document is still being signed',
    description: 'You can request more signatures once every signer has signed.',
  },
  packageDeclined: {
    title: 'This document was declined',
    description: 'It can’t be signed anymore. Duplicate it to start again.',
  },
  signerNotPending: {
    title: 'There’s nothing left to sign',
    description: 'This signer has already signed, or isn’t one of this document’s signers.',
  },
  signerOutOfOrder: {
    title: 'Waiting for earlier signers',
    description: '{{signerName}} has to sign first.',
  },
  lockConflict: {
    title: 'This signing order won’t work',
    description:
      'Signing “{{signatureLabel}}” locks “{{fieldLabel}}” before it can be filled in. Change the order, or reassign the field.',
  },
  fieldCoversContent: {
    title: 'A signature would cover signed content',
    description: 'Make “{{fieldLabel}}” smaller, or move it off the answers that earlier signers gave.',
  },
  requiredFieldUnfillable: {
    title: 'A required field can’t be filled in',
    description: '“{{fieldLabel}}” is too small or has no usable choices. Make it optional.',
  },
  fieldNotEditable: {
    title: 'That field can’t be changed',
    description: '“{{fieldLabel}}” is locked, or belongs to another signer.',
  },
} satisfies Record<PackageErrorCode, ErrorText>;
