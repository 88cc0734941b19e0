export const send = {
  title: 'Send',
  serverNotice: 'Uploaded to the Cachet Sign server, which emails it for you.',
} as const;
