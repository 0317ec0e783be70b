export const reports = {
  reports: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    failed: 'The report could not be loaded',
    lastMonth: 'Last month: {{value}}',
    exportPdf: 'Export PDF',
    exportFailed: 'The PDF could not be made. Try again.',
    emailSchedules: 'E-mail schedules',
    emailSchedulesFailed: 'They could not be loaded',
    emailSchedulesHelp: 'These are set up in the web portal.',
    noEmailSchedules: 'None yet. Set them up in the web portal.',
    recipients_one: '{{frequency}}, {{count}} recipient',
    recipients_other: '{{frequency}}, {{count}} recipients',
  },
} as const;
