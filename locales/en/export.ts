export const exportTexts = {
  title: 'Export',
  flattenedSuffix: ' (flattened copy)',
  formats: {
    signed: {
      label: 'Signed PDF',
      description: 'The official record, with verifiable signatures.',
    },
    flattened: {
      label: 'Flattened copy',
      description: 'For printing and viewing. It carries no digital signatures.',
    },
    prepared: {
      label: 'PDF for signing',
      description: 'Makes your fields and signers final.',
    },
    original: { label: 'Original PDF', description: 'As you imported it, without your fields.' },
  },
} as const;
