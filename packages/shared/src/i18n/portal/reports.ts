export const reports = {
  reports: {
    title: 'Reports',
    earlier: 'Previous month',
    later: 'Next month',
  },
  mail: {
    title: 'E-mail schedules',
    add: 'Add e-mail schedule',
    editTitle: 'Edit e-mail schedule',
    empty: 'No e-mail schedules yet. Add one to send the month report by itself.',
    noServer: 'No mail server is set',
    noServerDetail:
      'Invitations, alerts and reports are saved in the server’s mail folder and reach nobody. Ask whoever runs the server to set SMTP_URL.',
    frequency: 'Frequency',
    frequencyHint: 'A monthly e-mail carries the month just ended. The others carry the month so far.',
    recipients: 'Recipients',
    recipientsHint:
      'One address a line, or separated by commas. You can paste them from a mail, names and all.',
    lastResult: 'Last result',
    notYet: 'Not sent yet',
    outcome: { waiting: 'Waiting', sent: 'Sent', saved: 'Saved, not sent', failed: 'Failed' },
    sentToSome: 'Sent to {{sent}} of {{total}}',
    waitingFor: 'Still to go to {{recipient}}',
    nextOn: 'Next: {{date}}',
    noRecipients: 'Stopped: no recipients',
    sendNow: 'Send now',
    sending_one: 'The report is on its way to {{count}} recipient',
    sending_other: 'The report is on its way to {{count}} recipients',
    delete: 'Delete',
    deleteTitle: 'Delete “{{name}}”?',
    deleteDetail: 'Its recipients will get no more reports.',
  },
} as const;
