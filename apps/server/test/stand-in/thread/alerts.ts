/** No mail worker runs here, so the queue holds every alert. A trigger notes how severe each defect then was. */
import { SEVERITIES } from '@fleet-tyres/shared';
import { query } from './sqlite';

export function watchAlerts(): void {
  query('create table alerts ("orgId" text, seq integer, topic text, recipient text, priority integer)');
  query(`
    create trigger alert_queued after insert on mail when new.topic ->> 'kind' = 'alert' begin
      insert into alerts
      select new."orgId", organisations.seq, new.topic, new.recipient, priority
      from defects join organisations on organisations.id = defects."orgId"
      where defects.id = new.topic ->> 'defectId';
    end`);
}

/** One for each alert, however many people it goes to. */
export const alertsOf = (orgId: string) =>
  query(
    `select topic, priority, json_group_array(recipient) as recipients from alerts
     where "orgId" = ? group by seq, topic order by min(alerts.rowid)`,
    orgId,
  ).map(({ topic, priority, recipients }) => ({
    ...JSON.parse(topic),
    severity: SEVERITIES.at(-1 - priority),
    recipients: JSON.parse(recipients),
  }));
