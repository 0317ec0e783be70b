import { describe, expect, test } from 'vitest';
import { completionSummary, esgOf, esgRows, monthReportHtml, reportPeriod } from '../src';

const reading = (pressureKpa, index) => ({
  vehicleId: 'v',
  positionCode: `A${index + 1}-LO`,
  pressureKpa,
  targetKpa: 800,
  regrooved: false,
});

const report = {
  ym: '2027-03',
  organisationName: 'Sample Haulage',
  asOf: '2027-03-31',
  scheduled: 4,
  completed: 3,
  compliancePct: 75,
  dueSoFar: null,
  overlooked: [
    { vehicleId: 'a', registration: 'AB12CDE', reasons: ['not_inspected', 'overdue'] },
    { vehicleId: 'b', registration: 'CD34EFG', reasons: ['not_inspected'] },
    { vehicleId: 'c', registration: 'EF56GHI', reasons: ['not_inspected'] },
  ],
  defectsRaised: 7,
  raisedBySeverity: { low: 1, medium: 0, high: 4, critical: 2 },
  defectsResolved: 2,
  meanHoursToResolve: 48,
  esg: esgOf([700, 640, 760, 800, null].map(reading), []),
  previousEsg: esgOf([], []),
};

const textOf = (html) =>
  html
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

describe('the month report', () => {
  test('holds every figure beside its label', () => {
    const text = textOf(monthReportHtml(report));
    for (const phrase of [
      'Tyre report for March 2027 Sample Haulage · As of 31 Mar 2027',
      'Compliance 75.0% Contract adherence',
      '3 of 4 scheduled inspections completed',
      'Defects raised 7',
      'Defects resolved 2',
      'Mean time to resolve 48.0 h Service efficiency',
      'Critical 2 High 4 Medium 0 Low 1',
      'March 2027 February 2027',
      'Overlooked vehicles (3)',
      'No inspection in the month; Overdue by more than 7 days AB12CDE',
      'No inspection in the month CD34EFG, EF56GHI',
    ])
      expect(text).toContain(phrase);
  });

  test('has “due so far” beside compliance, and the average fuel waste before the sum', () => {
    const dueSoFar = { scheduled: 3, completed: 3, compliancePct: 100 };
    const text = textOf(monthReportHtml({ ...report, asOf: '2027-03-12', dueSoFar }));
    expect(text).toContain('Compliance 75.0% Contract adherence Due so far 100.0% 3 of 3 due by 12 Mar 2027');
    expect(text).toMatch(/per measured tyre .* 0\.8% .* summed .* 3\.3%/);
    expect(textOf(monthReportHtml(report))).not.toContain('Due so far');
  });

  test('shows a dash where there was nothing to divide by', () => {
    const quiet = {
      ...report,
      scheduled: 0,
      completed: 0,
      compliancePct: null,
      meanHoursToResolve: null,
      overlooked: [],
    };
    const html = monthReportHtml(quiet);
    expect(textOf(html)).toMatch(/Compliance — .* Mean time to resolve — .* No vehicle was overlooked/);
    expect(html).not.toMatch(/NaN|null|undefined/);
    expect(completionSummary(quiet)).toBe('No inspections were due');
  });

  test('says when the month is not over', () => {
    expect(reportPeriod({ ...report, asOf: '2027-03-12' })).toBe('The month so far, as of 12 Mar 2027');
  });

  test('keeps a name as text and loads nothing', () => {
    const html = monthReportHtml({ ...report, organisationName: `<b>Smith & "Sons'</b>` });
    expect(html).toContain('&lt;b&gt;Smith &amp; &quot;Sons&#39;&lt;/b&gt;');
    expect(html).not.toMatch(/<script|<link|src=|href=|url\(|@import/);
  });

  test('fits one e-mail with 5,000 overlooked vehicles', () => {
    const overlooked = Array.from({ length: 5000 }, (_, index) => ({
      vehicleId: String(index),
      registration: `AB${10000 + index}`,
      reasons: ['not_inspected'],
    }));
    const html = monthReportHtml({ ...report, overlooked });
    expect(html).toContain('AB14999');
    // Gmail clips a message at about 100 kB.
    expect(html.length).toBeLessThan(70_000);
  });
});

test('ESG figures stand beside last month’s, and the fuel figure says what it sums', () => {
  const rows = esgRows(report);
  expect(rows.map(({ label, value, previous }) => [label, value, previous])).toEqual([
    ['Early removals', '0', '0'],
    ['Regrooved tyres', '0', '0'],
    ['Under-inflated readings', '50.0%', '—'],
    ['Fuel waste per measured tyre (estimate)', '0.8%', '—'],
    ['Fuel waste, summed (estimate)', '3.3%', '—'],
  ]);
  expect(rows[4].note).toContain('An estimate summed over 2 under-inflated readings');
});
