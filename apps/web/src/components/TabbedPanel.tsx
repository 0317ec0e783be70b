import { Tabs } from 'antd';
import type { ReactNode } from 'react';

interface Props<Tab> {
  tabs: readonly Tab[];
  nameOf: (tab: Tab) => string;
  chosen: Tab;
  onChoose: (tab: Tab) => void;
  /** The chosen tab's content. */
  children: ReactNode;
}

export function TabbedPanel<Tab extends string>({
  tabs,
  nameOf,
  chosen,
  onChoose,
  children,
}: Props<Tab>): ReactNode {
  return (
    <Tabs
      className="panel tabbed"
      activeKey={chosen}
      onChange={(key) => onChoose(key as Tab)}
      items={tabs.map((tab) => ({ key: tab, label: nameOf(tab), children: tab === chosen && children }))}
    />
  );
}
