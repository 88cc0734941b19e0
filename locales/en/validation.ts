/** The messages of the form schemas, which refer to them by key. */
export const validation = {
  required: 'This can’t be empty.',
  emailInvalid: 'Enter an email address like name@agency.gov.',
  nameRequired: 'Enter a name.',
  nameTooLong: 'This name is too long. Shorten it.',
} as const;
