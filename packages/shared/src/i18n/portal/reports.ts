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
      'Reports are saved in the server’s mail folder and reach nobody. Ask whoever runs the server to set SMTP_URL.',
    frequency: 'Frequency',
    frequencyHint: 'A monthly e-mail carries the month just ended. The others carry the month so far.',
    recipients: 'Recipients',
    recipientsHint: 'One address a line, or separated by commas.',
    lastResult: 'Last result',
    notYet: 'Not sent yet',
    outcome: { waiting: 'Waiting', sent: 'Sent', saved: 'Saved, not sent', failed: 'Failed' },
    delete: 'Delete',
    deleteTitle: 'Delete “{{name}}”?',
    deleteDetail: 'Its recipients will get no more reports.',
  },
} as const;
