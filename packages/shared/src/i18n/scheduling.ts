/** What the schedule form says, on the phone and in the portal. */
export const scheduling = {
  alreadyScheduled_one: '{{count}} vehicle is already scheduled.',
  alreadyScheduled_other: '{{count}} vehicles are already scheduled.',
  onlyAdds_one: 'Only {{count}} will be added.',
  onlyAdds_other: 'Only {{count}} will be added.',
  overdueSince: '{{date}}, overdue',
  addsNothing: 'There is nothing to add.',
  secondSeries_one: 'Add a second series for the vehicle that repeats on other days',
  secondSeries_other: 'Add a second series for the {{count}} vehicles that repeat on other days',
  past: {
    title: '{{date}} is in the past',
    detail:
      'It will be overdue at once. Unless it is cancelled today, it counts towards compliance for good.',
    confirm: 'Schedule it anyway',
  },
} as const;
