export const fields = {
  types: {
    signature: 'Signature',
    initials: 'Initials',
    date: 'Date signed',
    text: 'Text',
    checkbox: 'Checkbox',
    radio: 'Choice',
    dropdown: 'List',
  },
  characterCount: '{{length}} of {{maxLength}} characters',
  chooseOption: 'Choose…',
  noOption: 'None',
  searchOptions: 'Search the list',
  noMatchingOption: 'Nothing in the list matches. Check the spelling.',
  moreOptions_one: 'Search to find {{count}} more.',
  moreOptions_other: 'Search to find {{count}} more.',
} as const;
