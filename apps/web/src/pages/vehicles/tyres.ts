import { axlesOf, type TyreState, type Vehicle } from '@fleet-tyres/shared';

export interface Tyre {
  /** The position's code. */
  id: string;
  targetKpa: number | undefined;
  /** Absent for a tyre that was never measured. */
  state: TyreState | undefined;
}

/** The tyres of the vehicle's present layout, one row for each axle. */
export const tyresByAxle = ({ layoutCode, positions, tyres }: Vehicle): Tyre[][] =>
  axlesOf(layoutCode).map((axle) =>
    axle.map((id) => ({
      id,
      targetKpa: positions.find(({ code }) => code === id)?.targetKpa,
      state: tyres.find(({ positionCode }) => positionCode === id),
    })),
  );
