import type { TextInputProps } from 'react-native';

export const NAME_INPUT_PROPS = {
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
} satisfies TextInputProps;

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

/** Autofill offers the device owner's details, which are not another signer's. */
export const SIGNER_NAME_INPUT_PROPS = {
  ...NAME_INPUT_PROPS,
  autoComplete: 'off',
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies TextInputProps;

export const SIGNER_EMAIL_INPUT_PROPS = {
  ...EMAIL_INPUT_PROPS,
  autoComplete: 'off',
  enterKeyHint: 'done',
} satisfies TextInputProps;
