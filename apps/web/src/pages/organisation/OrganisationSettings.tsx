import { organisationInputSchema, pressureUnitSchema, t } from '@fleet-tyres/shared';
import { Alert, App, Button, Form, Input, Radio, Select } from 'antd';
import type { ReactNode } from 'react';
import { api } from '../../api/session';
import { typedNumber, useCheckedForm } from '../../hooks/useCheckedForm';
import { useLeaveQuestion } from '../../hooks/useLeaveQuestion';
import { useMe } from '../../hooks/useMe';

const ZONES = ['UTC', ...Intl.supportedValuesOf('timeZone').filter((zone) => zone !== 'UTC')].map(
  (value) => ({
    value,
    label: value.replaceAll('_', ' '),
  }),
);

const NO_MINIMUM = {
  title: t('portal.settings.noMinimum.title'),
  detail: t('portal.settings.noMinimum.detail'),
  confirm: t('portal.settings.noMinimum.confirm'),
};

export function OrganisationSettings(): ReactNode {
  const { name, pressureUnit, timeZone, minTreadMm, advisoryTreadMm } = useMe().organisation;
  const { message } = App.useApp();
  const { props, isSaving, hasUnsaved, failure, doubt } = useCheckedForm({
    initialValues: {
      name,
      pressureUnit,
      timeZone,
      minTreadMm: minTreadMm.toFixed(1),
      advisoryTreadMm: advisoryTreadMm.toFixed(1),
    },
    schema: organisationInputSchema,
    prepare: (values) => ({
      ...values,
      minTreadMm: typedNumber(values.minTreadMm),
      advisoryTreadMm: typedNumber(values.advisoryTreadMm),
    }),
    question: (_settings, { changes }) => changes.minTreadMm === 0 && NO_MINIMUM,
    save: (_settings, _typed, { changes }) =>
      api.updateOrganisation({ body: changes }).then(() => void message.success(t('portal.saved'))),
  });
  useLeaveQuestion(hasUnsaved);
  return (
    <Form {...props} className="stack settings">
      <Form.Item name="name" label={t('portal.settings.name')}>
        <Input />
      </Form.Item>
      <Form.Item
        name="minTreadMm"
        label={t('portal.settings.minTread')}
        extra={t('portal.settings.minTreadHint')}
      >
        <Input inputMode="decimal" className="short" />
      </Form.Item>
      <Form.Item
        name="advisoryTreadMm"
        label={t('portal.settings.advisoryTread')}
        extra={t('portal.settings.advisoryTreadHint')}
      >
        <Input inputMode="decimal" className="short" />
      </Form.Item>
      <Form.Item name="pressureUnit" label={t('portal.settings.pressureUnit')}>
        <Radio.Group aria-label={t('portal.settings.pressureUnit')} options={pressureUnitSchema.options} />
      </Form.Item>
      <Form.Item
        name="timeZone"
        label={t('portal.settings.timeZone')}
        extra={t('portal.settings.timeZoneHint')}
      >
        <Select options={ZONES} showSearch={{ optionFilterProp: 'label' }} />
      </Form.Item>
      {failure && <Alert type="error" showIcon title={failure} description={doubt} />}
      <div>
        <Button type="primary" htmlType="submit" loading={isSaving}>
          {t('portal.save')}
        </Button>
      </div>
    </Form>
  );
}
