export const trust = {
  title: 'Trusted roots',
  import: 'Import certificates',
  explanation: 'A signature reads “Valid” only when its certificate leads to one of these.',
  empty: {
    title: 'No trusted roots yet',
    description:
      'Import your organization’s root certificates to see who really signed. A .cer, .pem or .p7b file works, such as the DoD PKI bundle.',
  },
  sections: { root: 'Roots', pinned: 'Individual signers', intermediate: 'Intermediates' },
  intermediateCount_one: '1 intermediate certificate',
  intermediateCount_other: '{{count}} intermediate certificates',
  intermediateDescription: 'Trusted only through a root',
  intermediateExplanation:
    'Intermediates link signers to a root. Without a trusted root, they vouch for no one.',
  issuedBy: 'Issued by {{issuer}}',
  nothingNew: 'Nothing new in this file',
  nothingNewDescription: 'You already have all of its certificates.',
  added_one: '1 certificate added',
  added_other: '{{count}} certificates added',
  review: {
    title: 'Review certificates',
    warningTitle: 'Check each fingerprint',
    warningDescription: 'Compare it with one from a source you rely on. A root can vouch for any name.',
    role: { root: 'Root', pinned: 'This signer only' },
    confirm_zero: 'Select a certificate',
    confirm_one: 'Trust 1 certificate',
    confirm_other: 'Trust {{count}} certificates',
    noRootTitle: 'No new root in this file',
    addIntermediates: 'Add intermediates',
  },
  remove: {
    root: {
      title: 'Remove this root?',
      description: 'Signatures that rely on it will read “Certificate untrusted”. Its intermediates go too.',
    },
    pinned: {
      title: 'Stop trusting this signer?',
      description: 'Signatures made with this certificate will read “Certificate untrusted”.',
    },
    intermediate: {
      title: 'Remove all intermediates?',
      description: 'Signatures that don’t include their own will read “Certificate untrusted”.',
    },
    all: 'Remove all',
    done: '{{name}} removed',
  },
  sheet: {
    title: 'Review certificate',
    confirm: { root: 'Trust this root', pinned: 'Trust this signer' },
    trusted: { root: 'Root trusted', pinned: 'Signer trusted' },
    openTrustedRoots: 'Open trusted roots',
    warnings: {
      unknownRoot: {
        title: 'Trust everyone this root vouches for?',
        description:
          'Anyone can make a root with this name. First compare the fingerprint with the published one.',
      },
      selfSigned: {
        title: 'No authority vouches for this name',
        description:
          'Anyone can make a self-signed certificate. First ask the signer to read you its fingerprint.',
      },
      unknownIssuer: {
        title: 'Its root isn’t on this device',
        description: 'Import the certificate bundle of the organization that issued it.',
      },
      invalidPath: {
        title: 'Its chain to your root isn’t valid',
        description: 'An authority in the chain has expired or wasn’t allowed to issue it.',
      },
      usageNotPermitted: {
        title: 'It wasn’t issued for signing',
        description: 'Ask the signer to sign again with their signing certificate.',
      },
      weakAlgorithm: {
        title: 'It relies on outdated cryptography',
        description: 'Ask the signer to sign again with a current certificate and software.',
      },
    },
  },
} as const;
