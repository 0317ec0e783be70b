import { TONE_OF, formatDate, t, type Vehicle } from '@fleet-tyres/shared';
import type { ReactNode } from 'react';
import { ReadingRows } from './ReadingRows';
import { tyresByAxle, type Tyre } from './tyres';

const SIGNS = { ok: '✓', advisory: '!', fail: '✕' };

function Wheel({ id, state }: Tyre): ReactNode {
  return (
    <span className={`wheel ${state ? TONE_OF[state.status] : 'neutral'}`}>
      <b>{state ? SIGNS[state.status] : '–'}</b>
      {id}
    </span>
  );
}

export function LatestTyres({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const axles = tyresByAxle(vehicle);
  return (
    <div className="stack">
      {/* The table below says the same in words. */}
      <div className="chassis" aria-hidden>
        <span className="quiet">{t('portal.vehicles.front')}</span>
        {axles.map((tyres) => (
          <div key={tyres[0]?.id} className="axle">
            {tyres.slice(0, tyres.length / 2).map((tyre) => (
              <Wheel key={tyre.id} {...tyre} />
            ))}
            <hr />
            {tyres.slice(tyres.length / 2).map((tyre) => (
              <Wheel key={tyre.id} {...tyre} />
            ))}
          </div>
        ))}
      </div>
      <ReadingRows
        readings={axles.flat().map(({ id, targetKpa, state }) => ({
          ...state,
          id,
          targetKpa,
          remarks: state && (
            <>
              {state.tags.length > 0 && <div>{state.tags.map((tag) => t(`tag.${tag}`)).join(', ')}</div>}
              <div className="quiet">{t('portal.vehicles.readOn', { date: formatDate(state.readAt) })}</div>
              {state.repairedAt && (
                <div>{t('portal.vehicles.repairedOn', { date: formatDate(state.repairedAt) })}</div>
              )}
            </>
          ),
        }))}
      />
    </div>
  );
}
