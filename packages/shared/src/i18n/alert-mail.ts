export const alertMail = {
  vehicle: '{{registration}}, fleet no. {{fleetNumber}}',
  subject: '{{severity}} defect on {{vehicle}}',
  link: 'Open the defect: {{url}}',
  chaseSubject: 'Still open:',
  chase: 'Nobody has acknowledged this defect in the {{minutes}} minutes since its alert.',
  liftedSubject: '“Do not drive” lifted from {{vehicle}}',
  lifted: '{{vehicle}} no longer has an unresolved critical defect.',
  lastDefect: 'This was the last:',
} as const;
