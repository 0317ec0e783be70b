/** Works the tyre step at random. What the inspector entered is noted apart from the draft, by rules of its own. */
import { randomUUID } from 'node:crypto';
import { assessInspection, defectSummary, positionsFor, raiseDefect } from '@fleet-tyres/shared';
import fc from 'fast-check';
import { unfinishedSteps } from '../../src/forms/finish-summary';
import { followVehicle } from '../../src/forms/follow-vehicle';
import {
  inspectionInputOf,
  newInspectionDraft,
  reportsOf,
  unreportedReadings,
} from '../../src/forms/inspection-draft';
import { checkReading, pressureShownIn } from '../../src/forms/reading-draft';
import * as edits from '../../src/forms/reading-edits';
import { draftSchema } from '../../src/sync/drafts';
import { manager, organisation, sampleVehicle } from './samples';

const RUNS = Number(process.env.TYRE_STEP_RUNS ?? 300);
const START = Date.parse('2027-03-17T10:00:00Z');
const VEHICLE = {
  ...sampleVehicle({ layoutCode: '4-4' }),
  tyres: [{ positionCode: 'A1-LO', readAt: '2027-03-10T10:00:00.000Z', treadMm: [1.9, 1.9, 1.9] }],
};

const WORN_TREADS = ['0', '0.8', '1', '1,2', '١٫٢'];
const OTHER_TREADS = ['1.6', '4', '6', '12', '', '1.55', 'x'];
/** Against a target of 800 kPa, which is 116 psi. */
const LOW_PRESSURES = { kPa: ['0', '80', '110', '600'], psi: ['0', '80'] };
const FAULTS = { tread: /Tread/, pressure: /Pressure/, cut: /Cut/, bulge: /Bulge/ };

function startInspection() {
  let now = START;
  const later = () => new Date((now += 1000)).toISOString();
  const start = { vehicle: VEHICLE, scheduleId: null, unit: 'kPa', now, newId: randomUUID };
  let draft = { ...newInspectionDraft(start), step: 1 };
  let defects = [];
  /** Each control that holds a failing value, as "A1-LO tread 2". */
  const failing = new Set();

  const reading = () => draft.readings[(draft.step - 1) % draft.readings.length];
  const note = (control, fails) => failing[fails ? 'add' : 'delete'](`${reading().position.code} ${control}`);
  const edit = (change) =>
    (draft = edits.editReading(draft, reading().id, change, { settings: organisation, now: (now += 1000) }));
  const checked = () => checkReading(reading(), organisation, VEHICLE.tyres);
  const receipt = () => ({ author: manager, receivedAt: later() });
  const report = (fields) =>
    defects.push(
      raiseDefect({ id: randomUUID(), raisedAt: later(), photoIds: [], ...fields }, VEHICLE, receipt()),
    );
  const unreported = () => unreportedReadings(draft, organisation, defects);

  const actions = {
    goTo: (step) => (draft = { ...draft, step }),
    tread([place, text]) {
      const isOneField = edits.showsOneTread(reading(), draft);
      for (const each of isOneField ? [0, 1, 2] : [place]) note(`tread ${each}`, WORN_TREADS.includes(text));
      edit(edits.typeTread(isOneField ? 0 : place, text));
    },
    same: () => edit(edits.setSameTread(!edits.showsOneTread(reading(), draft))),
    /** The suggestion takes the place of a tread that did not fail, so no failing value is edited. */
    answerTread: (isNewTyre) =>
      edit(
        isNewTyre ? () => ({ isTreadConfirmed: true }) : edits.takeSuggestedTreads(checked().doubtedTreads),
      ),
    pressure(text) {
      if (text === pressureShownIn(draft.unit, reading())) return;
      note('pressure', LOW_PRESSURES[draft.unit].includes(text));
      edit(edits.typePressure(text));
    },
    unit: (unit) => edit(edits.switchUnit(unit)),
    tag(tag) {
      note(tag, tag in FAULTS && !reading().tags.includes(tag));
      edit(edits.toggleTag(tag));
    },
    reportValveCap: () =>
      report({
        inspectionId: draft.id,
        positionCode: reading().position.code,
        category: 'valve',
        severity: 'low',
        description: 'Missing valve cap',
      }),
    reportNow: () => reportsOf(draft, unreported()).forEach((fields) => report(fields)),
    /** The workshop mends what it was told of, and nothing else. */
    repair() {
      const untold = lost();
      for (const control of failing) if (!untold.includes(control)) failing.delete(control);
      const resolvedAt = later();
      defects = defects.map((defect) =>
        defect.status === 'open' ? { ...defect, status: 'resolved', resolvedAt } : defect,
      );
    },
    resume: () => (draft = draftSchema.parse(JSON.parse(JSON.stringify(draft)))),
    layout(layoutCode) {
      const vehicle = { ...VEHICLE, layoutCode, positions: positionsFor(layoutCode, () => 800) };
      draft = followVehicle(draft, vehicle, { settings: organisation, newId: randomUUID });
    },
  };

  const endings = {
    /** Does the least that each step asks for. */
    submit() {
      for (const { step } of unfinishedSteps(draft, organisation, VEHICLE)) {
        actions.goTo(step);
        checked().errors.treads.forEach((error, place) => error && actions.tread([place, '']));
        if (checked().errors.pressure) actions.pressure('');
        edit(edits.confirmUnit(reading().pressureUnit));
        actions.answerTread(true);
        if (checked().problem) actions.tag('not accessible');
      }
      expect(unfinishedSteps(draft, organisation, VEHICLE)).toEqual([]);
      const input = { ...inspectionInputOf(draft, organisation), finishedAt: later() };
      const { findings } = assessInspection(input, {
        ...receipt(),
        vehicle: VEHICLE,
        settings: organisation,
        defects,
      });
      defects = [...defects, ...findings.map(({ defect }) => defect)];
    },
    /** The tyres that the warning names are knowingly discarded. */
    discard() {
      const warned = unreported().map(({ input }) => input.positionCode);
      for (const control of failing) if (warned.includes(control.split(' ')[0])) failing.delete(control);
    },
    reportAndDiscard: actions.reportNow,
  };

  const lost = () =>
    [...failing].filter((control) => {
      const [code, fault] = control.split(' ');
      const severities = fault === 'cut' || fault === 'bulge' ? ['critical'] : ['high', 'critical'];
      return !defects.some(
        (defect) =>
          defect.positionCode === code &&
          defect.status === 'open' &&
          severities.includes(defect.severity) &&
          FAULTS[fault].test(defectSummary(defect)),
      );
    });
  return { actions, endings, lost };
}

const action = (weight, name, argument = fc.constant(null)) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});

const anyAction = fc.oneof(
  action(8, 'tread', fc.tuple(fc.nat(2), fc.constantFrom(...WORN_TREADS, ...OTHER_TREADS))),
  action(3, 'same'),
  action(2, 'goTo', fc.integer({ min: 1, max: 3 })),
  action(2, 'pressure', fc.constantFrom(...LOW_PRESSURES.kPa, '800', '', '8..')),
  action(2, 'unit', fc.constantFrom('kPa', 'psi')),
  action(3, 'tag', fc.constantFrom('cut', 'bulge', 'not accessible', 'missing valve cap')),
  action(1, 'reportValveCap'),
  action(2, 'reportNow'),
  action(2, 'repair'),
  action(1, 'answerTread', fc.boolean()),
  action(2, 'resume'),
  action(1, 'layout', fc.constantFrom('2-2', '4-4')),
);

it('ends every failing value in a defect, unless it was edited, mended or knowingly discarded', () => {
  const property = fc.property(
    fc.array(anyAction, { maxLength: 30, size: 'max' }),
    fc.constantFrom('submit', 'discard', 'reportAndDiscard'),
    (steps, ending) => {
      const { actions, endings, lost } = startInspection();
      for (const [name, argument] of steps) actions[name](argument);
      endings[ending]();
      expect(lost()).toEqual([]);
    },
  );
  fc.assert(property, { seed: 20270317, numRuns: RUNS });
});
