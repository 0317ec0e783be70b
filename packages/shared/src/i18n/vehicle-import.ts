/** Importing a fleet list. */
export const vehicleImport = {
  column: {
    registration: 'Registration',
    fleetNumber: 'Fleet number',
    type: 'Type',
    layoutCode: 'Axle layout',
    depotId: 'Depot',
    pressure: 'Pressure',
    rearPressure: 'Rear pressure',
  },
  // A spreadsheet would turn 2-4 into a date.
  template:
    'Registration,Fleet number,Depot,Type (tractor / trailer / rigid / van / bus),Axle layout (such as 2+4),Pressure ({{unit}})',
  file: {
    missing: 'Send a multipart form whose last part is a CSV or xlsx file named “file”',
    tooLarge: 'A fleet list can be at most 5 MB',
    tooManyRows: 'A fleet list can have at most 20,000 rows. Split it, and import each part.',
    unpacksTooFar:
      'This file unpacks to more than the limit of 50 MB, or has cells far outside its list. Copy the list alone into a new file.',
    notText:
      'This file is neither an xlsx workbook nor UTF-8 text. Save it as “Excel Workbook (.xlsx)” or “CSV UTF-8”, with no password.',
    notWorkbook:
      'This file could not be read as an xlsx workbook. Save it again as “Excel Workbook (.xlsx)” or “CSV UTF-8”.',
    openQuote:
      'A quotation mark in row {{row}} is not closed properly, so the rows after it cannot be told apart',
    empty: 'This file has no rows',
    noRegistration:
      'No column of registrations was found. Give it the heading “Registration”, or choose it in the preview.',
  },
  badColumns: 'Give the columns as JSON, such as {"registration": 0}',
  row: {
    cell: '{{column}} “{{text}}”: {{cause}}',
    noRegistration: 'No registration',
    notRegistration: 'This is not a registration',
    repeats: '{{registration}} repeats row {{row}}',
    extraCells:
      'This row has more cells than there are headings. A cell that holds a separator needs quotation marks.',
    isDate: 'The spreadsheet has turned this into a date. Format the column as text and type it again.',
    noType: 'No type, and none was given for rows that lack one',
    type: 'Use tractor, trailer, rigid, van or bus',
    layout: 'List the tyres on each axle from the front, such as 2+4+4',
    noDepot: 'No depot, and none was given for rows that lack one',
    depot: 'No active depot has this name. Add it under Organisation.',
    pressureCount: 'Give one pressure, or one for each of the {{axles}} axles',
  },
} as const;
