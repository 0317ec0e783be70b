import {
  IMPORT_COLUMNS,
  t,
  type ColumnMatch,
  type VehicleImport,
  type VehicleType,
} from '@fleet-tyres/shared';
import { Col, Form, Input, Row, Select } from 'antd';
import { useId, type ReactNode } from 'react';
import { DepotPicker } from '../../components/pickers';
import { useMe } from '../../hooks/useMe';
import { TitledPart } from '../../layouts/Titled';
import { LAYOUT_OPTIONS, TYPE_OPTIONS } from './VehicleInputs';

/** For rows that lack them. With no layout or pressure, each type has its usual one. */
export interface RowDefaults {
  type: VehicleType;
  layoutCode?: string;
  pressure: string;
  depotId: string;
}

function Choice({
  label,
  error,
  children,
}: {
  label: string;
  error?: string;
  children: (id: string) => ReactNode;
}): ReactNode {
  const id = useId();
  return (
    <Col xs={12} md={6}>
      <Form.Item
        layout="vertical"
        label={label}
        htmlFor={id}
        help={error}
        validateStatus={error ? 'error' : undefined}
        style={{ marginBottom: 8 }}
      >
        {children(id)}
      </Form.Item>
    </Col>
  );
}

export function ColumnChoices({
  headings,
  columns,
  onChange,
}: Pick<VehicleImport, 'headings' | 'columns'> & { onChange: (columns: ColumnMatch) => void }): ReactNode {
  const options = headings.map((heading, value) => ({
    value,
    label: heading || t('portal.vehicles.import.column', { number: value + 1 }),
  }));
  const unread = headings.filter((heading, place) => heading && !Object.values(columns).includes(place));
  return (
    <TitledPart title={t('portal.vehicles.import.columns')}>
      <Row gutter={12}>
        {IMPORT_COLUMNS.map((column) => (
          <Choice key={column} label={t(`vehicleImport.column.${column}`)}>
            {(id) => (
              <Select
                id={id}
                allowClear
                placeholder={t('portal.vehicles.import.noColumn')}
                options={options}
                value={columns[column]}
                onChange={(place?: number) => onChange({ [column]: place ?? null })}
              />
            )}
          </Choice>
        ))}
      </Row>
      {unread.length > 0 && (
        <div className="quiet">{t('portal.vehicles.import.unread', { names: unread.join(', ') })}</div>
      )}
    </TitledPart>
  );
}

interface DefaultsProps {
  defaults: RowDefaults;
  pressureError: string | undefined;
  onChange: (changes: Partial<RowDefaults>) => void;
}

export function DefaultChoices({ defaults, pressureError, onChange }: DefaultsProps): ReactNode {
  const unit = useMe().organisation.pressureUnit;
  const usual = t('portal.vehicles.import.usual');
  return (
    <TitledPart title={t('portal.vehicles.import.defaults')}>
      <Row gutter={12}>
        <Choice label={t('vehicleForm.type')}>
          {(id) => (
            <Select
              id={id}
              options={TYPE_OPTIONS}
              value={defaults.type}
              onChange={(type) => onChange({ type })}
            />
          )}
        </Choice>
        <Choice label={t('vehicleForm.layout')}>
          {(id) => (
            <Select
              id={id}
              allowClear
              placeholder={usual}
              options={LAYOUT_OPTIONS}
              value={defaults.layoutCode}
              onChange={(layoutCode) => onChange({ layoutCode })}
            />
          )}
        </Choice>
        <Choice label={`${t('vehicleImport.column.pressure')} (${unit})`} error={pressureError}>
          {(id) => (
            <Input
              id={id}
              inputMode="decimal"
              placeholder={usual}
              value={defaults.pressure}
              onChange={({ target }) => onChange({ pressure: target.value })}
            />
          )}
        </Choice>
        <Choice label={t('vehicleForm.depot')}>
          {(id) => (
            <DepotPicker
              id={id}
              activeOnly
              value={defaults.depotId}
              onChange={(depotId) => onChange({ depotId })}
            />
          )}
        </Choice>
      </Row>
    </TitledPart>
  );
}
