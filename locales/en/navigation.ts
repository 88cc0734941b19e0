export const navigation = {
  library: 'Library',
  outbox: 'Outbox',
  identities: 'Identities',
  settings: 'Settings',
  import: 'Import',
  tabWithBadge: '{{label}}, {{count}} unsent',
  notFoundTitle: 'This link leads nowhere',
  notFoundDescription: 'It may be incomplete, or meant for a newer version of Cachet Sign.',
  notFoundAction: 'Back to the app',
} as const;
