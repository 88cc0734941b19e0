export const templates = {
  title: 'Templates',
  name: 'Template name',
  menu: 'Options for {{title}}',
  rename: 'Rename template',
  missing: 'This template is no longer on this device',
  empty: {
    title: 'No templates yet',
    description: 'Prepare a form you use often, then save it as a template to reuse its fields.',
  },
  delete: {
    title: 'Delete the template “{{title}}”?',
    description: 'Documents you started from it stay in your Library.',
  },
  save: {
    action: 'Save as template',
    description:
      'A template keeps the PDF as it was imported, its fields and a role for each signer. Names, entries and signatures added since are left out.',
    defaultRole: 'Signer {{order}}',
    roleLabel: 'Role of {{name}}',
    roleHint: 'For example, Requester or Supervisor.',
    confirm: 'Save template',
    done: 'Template saved. Find it in Import.',
  },
  start: {
    title: 'New from template',
    signers: 'Who signs, in order',
    confirm: 'Create document',
    discard: 'Discard what you typed?',
  },
} as const;
