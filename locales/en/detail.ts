export const detail = {
  title: 'Document',
  missing: 'This document is no longer on this device',
  openPage: 'Open page {{pageNumber}}',
  pagesUnreadable: 'The pages are too damaged to show',
  actions: {
    sign: 'Sign',
    signAs: 'Sign as…',
    prepare: 'Prepare',
    editFields: 'Edit fields',
    promoteCopy: 'Use this copy',
    requestSignatures: 'Request more signatures',
    verify: 'Verify',
    send: 'Send',
    export: 'Export',
  },
  blockReasons: {
    waiting: 'Waiting for earlier signers.',
    modified: 'A changed document can’t be signed.',
    readOnly: 'This document permits no more signatures.',
  },
  notices: {
    modified: {
      title: 'Document changed',
      description: 'It was altered after it was prepared or signed. Ask the sender for the original.',
    },
    modifiedCopy: {
      title: 'Document changed',
      description: 'This copy was altered after it was prepared or signed. Your other copy is untouched.',
    },
    conflictingCopy: {
      title: 'This copy differs from your other one',
      description:
        'Both verify and both are kept. Compare their signers, then choose the one to continue with.',
    },
    readOnly: {
      title: 'Read-only document',
      description: 'Its publisher or an earlier signer locked it. You can still view, verify and export it.',
    },
    declineReason: '“{{reason}}”',
  },
  promoted: { title: 'Now using this copy', description: 'The other one is kept in your Library.' },
  signers: {
    title: 'Signers · {{signedCount}} of {{signerCount}} signed',
    states: {
      signed: 'Signed',
      declined: 'Declined',
      pending: 'Pending',
      ownTurn: 'Your turn',
      next: 'Signs next',
    },
    fieldCount_one: '{{count}} field to complete',
    fieldCount_other: '{{count}} fields to complete',
    certificate: 'Certificate: {{name}}',
    warnings: { selfSigned: 'Self-signed', nameMismatch: 'Doesn’t match this signer' },
    declineUnsigned: 'Not digitally signed',
  },
  history: {
    title: 'History',
    events: {
      imported: 'Imported',
      prepared: '{{name}} prepared it',
      received: 'Received and checked',
      receivedModified: 'Received with changes',
      exported: 'Exported',
      signed: '{{name}} signed',
      declined: '{{name}} declined',
      queued: 'Queued for {{recipients}}',
      sent: 'Sent to {{recipients}}',
      openedInMailApp: 'Opened in mail app',
      sendFailed: 'Couldn’t send to {{recipients}}',
    },
  },
} as const;
