import {
  CATEGORIES,
  axlesOf,
  correctedReport,
  mayCorrect,
  positionLabel,
  severitiesOffered,
  staysOnVehicle,
  t,
  withCorrection,
  type ActionContext,
  type ActionEntry,
} from '@fleet-tyres/shared';
import { Select } from 'antd';
import { useId, type ReactNode } from 'react';
import { VehiclePicker } from '../../components/pickers';

type Changes = ActionEntry['changes'];

interface Props {
  context: ActionContext;
  /** These two are given by the `Form.Item` around it. */
  value?: Changes;
  onChange?: (changes: Changes) => void;
}

export function CorrectionField({ context, value = {}, onChange }: Props): ReactNode {
  const prefix = useId();
  const { user, defect } = context;
  const report = correctedReport(value, context);
  const { layoutCode } = report;
  const isPinned = staysOnVehicle(defect);

  const field = (name: keyof Changes, options: { value: string; label: string }[] | null): ReactNode => {
    const select = {
      id: prefix + name,
      value: report[name],
      allowClear: name === 'positionCode',
      onChange: (chosen: string | null = null) =>
        onChange?.(withCorrection(value, { [name]: chosen }, context)),
    };
    return (
      <div className="labelled">
        <label htmlFor={select.id}>{t(`history.field.${name}`)}</label>
        {options ? (
          <Select {...select} options={options} />
        ) : (
          <VehiclePicker
            {...select}
            inServiceOnly
            disabled={isPinned}
            labelRender={() => report.registration}
          />
        )}
        {!options && isPinned && <div className="quiet">{t('conflict.staysOnVehicle')}</div>}
      </div>
    );
  };

  const severities = severitiesOffered(user, defect).map((each) => ({
    value: each,
    label: t(`severity.${each}`),
  }));
  const categories = CATEGORIES.map((each) => ({ value: each, label: t(`category.${each}`) }));
  const tyres = layoutCode
    ? axlesOf(layoutCode)
        .flat()
        .map((code) => ({ value: code, label: positionLabel(code, layoutCode) }))
    : [];
  return (
    <div className="pairs spaced">
      {field('severity', severities)}
      {mayCorrect(user, defect) ? (
        <>
          {field('category', categories)}
          {field('vehicleId', null)}
          {field('positionCode', tyres)}
        </>
      ) : (
        user.role === 'inspector' && <p className="quiet">{t('workshop.onlyRise')}</p>
      )}
    </div>
  );
}
