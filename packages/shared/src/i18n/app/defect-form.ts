export const defectForm = {
  defectForm: {
    vehicle: 'Vehicle',
    changeVehicle: 'Change',
    fault: 'What is wrong?',
    tyre: 'Tyre (optional)',
    alreadyOpen: 'Already open on this vehicle',
    more: 'and {{count}} more',
    category: 'Category',
    severity: 'Severity',
    description: 'Description (optional)',
    send: 'Send',
    notReady: 'Not sent: {{reason}}',
  },
} as const;
