import {
  TONE_OF,
  axlesOf,
  t,
  tyreCondition,
  tyreDates,
  type Defect,
  type TyreCondition,
  type Vehicle,
} from '@fleet-tyres/shared';
import type { ReactNode } from 'react';
import { ReadingRows } from './ReadingRows';

const SIGNS = { ok: '✓', advisory: '!', fail: '✕' };

const wheel = ({ positionCode, status }: TyreCondition): ReactNode => (
  <span key={positionCode} className={`wheel ${status ? TONE_OF[status] : 'neutral'}`}>
    <b>{status ? SIGNS[status] : '–'}</b>
    {positionCode}
  </span>
);

export function LatestTyres({ vehicle, defects }: { vehicle: Vehicle; defects: Defect[] }): ReactNode {
  const axles = axlesOf(vehicle.layoutCode).map((codes) =>
    codes.map((code) => tyreCondition(vehicle, code, defects)),
  );
  return (
    <div className="stack">
      {/* The table below says the same in words. */}
      <div className="chassis" aria-hidden>
        <span className="quiet">{t('portal.vehicles.front')}</span>
        {axles.map((tyres, axle) => (
          <div key={axle} className="axle">
            {tyres.slice(0, tyres.length / 2).map(wheel)}
            <hr />
            {tyres.slice(tyres.length / 2).map(wheel)}
          </div>
        ))}
      </div>
      <ReadingRows
        layoutCode={vehicle.layoutCode}
        readings={axles.flat().map(({ positionCode, tyre, status, label }) => ({
          ...tyre,
          id: positionCode,
          status,
          label,
          targetKpa: vehicle.positions.find(({ code }) => code === positionCode)?.targetKpa,
          remarks: tyre && (
            <>
              {tyre.tags.length > 0 && <div>{tyre.tags.map((tag) => t(`tag.${tag}`)).join(', ')}</div>}
              <div className="quiet">{tyreDates(tyre).join('. ')}</div>
            </>
          ),
        }))}
      />
    </div>
  );
}
