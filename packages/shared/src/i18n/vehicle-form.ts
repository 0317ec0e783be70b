/** The vehicle form, on the phone and in the portal. */
export const vehicleForm = {
  add: 'Add vehicle',
  edit: 'Edit vehicle',
  complete: 'Complete vehicle',
  registration: 'Registration',
  fleetNumber: 'Fleet number (optional)',
  depot: 'Depot',
  type: 'Type',
  layout: 'Axle layout',
  target: 'Axle {{axle}} target pressure ({{unit}})',
  inSentence: {
    registration: 'registration',
    fleetNumber: 'fleet number',
    depotId: 'depot',
    type: 'type',
    layoutCode: 'layout',
    positions: 'target pressures',
  },
  tooLow: 'That is too low for a tyre. Enter it in {{unit}}.',
  notListed:
    'Someone reported on this registration, which is not in the fleet list. It cannot be inspected, and reports leave it out, until a manager completes it.',
  archivedTitle: '{{registration}} is archived',
  archivedHelp: 'Restoring it brings back its details and history.',
  restore: 'Restore it',
} as const;
