/** Where a tyre's figures come from. */
export const tyre = {
  neverRead: 'No earlier reading',
  read: 'Last read {{date}}',
  replaced: 'Replaced {{date}}',
  repaired: 'Repaired {{date}}',
  no_fault: 'Checked by the workshop {{date}}',
  dateCode: 'Date code {{dateCode}}',
  repairedSince: 'Repaired since, on {{date}}',
} as const;
