export const exportTexts = {
  title: 'Export',
  flattenedSuffix: ' (flattened copy)',
  formats: {
    signed: {
      label: 'Signed PDF',
      description: 'The official record. Its digital signatures can be verified.',
    },
    flattened: {
      label: 'Flattened copy',
      description: 'For printing and viewing. It carries no digital signatures.',
    },
    prepared: {
      label: 'Package for signing',
      description: 'With your fields and signers, which can’t be changed afterwards.',
    },
    original: { label: 'Original PDF', description: 'As you imported it, without your fields and signers.' },
  },
} as const;
