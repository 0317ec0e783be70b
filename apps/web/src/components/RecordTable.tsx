import { t } from '@fleet-tyres/shared';
import { Button, Table } from 'antd';
import type { MouseEvent, ReactNode, TdHTMLAttributes } from 'react';
import { useNavigate, type To } from 'react-router';
import type { LiveList } from '../hooks/useRecords';
import { Fetched } from './Fetched';

export interface Column<Item> {
  title: string;
  cell: (item: Item) => ReactNode;
  width?: number | string;
  /** On a phone a row becomes a card. There a cell has its title above it, unless it is `bare` or a whole `line`. */
  narrow?: 'bare' | 'line';
}

interface RowsProps<Item> {
  columns: Column<Item>[];
  /** Where a click on the row leads. A cell should link there too, for the keyboard. */
  linkOf?: (item: Item) => To;
}

export function Rows<Item extends { id: string }>({
  items,
  columns,
  linkOf,
}: RowsProps<Item> & { items: Item[] }): ReactNode {
  const navigate = useNavigate();
  const follow = (to: To, { target }: MouseEvent): void => {
    const isMeantForRow = !(target as Element).closest('a, button') && !getSelection()?.toString();
    if (isMeantForRow) void navigate(to);
  };
  return (
    <Table
      className="records"
      size="middle"
      rowKey="id"
      tableLayout="fixed"
      pagination={false}
      dataSource={items}
      onRow={
        linkOf &&
        ((item) => ({ className: 'leads', onClick: (event: MouseEvent) => follow(linkOf(item), event) }))
      }
      columns={columns.map(({ title, cell, width, narrow }) => ({
        key: title,
        title,
        width,
        render: (_: unknown, item: Item) => cell(item),
        onCell: () =>
          (narrow ? { className: narrow } : { 'data-title': title }) as TdHTMLAttributes<HTMLElement>,
      }))}
    />
  );
}

interface ListingProps<Item> {
  list: LiveList<Item>;
  empty: ReactNode;
}

/** A list in each of its states: loading, failed, empty, and with more to come. */
export function Listing<Item>({
  list,
  empty,
  children,
}: ListingProps<Item> & { children: (items: Item[]) => ReactNode }): ReactNode {
  const { more } = list;
  return (
    <Fetched from={list}>
      {(items) => (
        <>
          {items.length === 0 ? <div className="nothing">{empty}</div> : children(items)}
          {more && (
            <Button className="centred" loading={more.isLoading} onClick={() => more.load()}>
              {t('portal.showMore')}
            </Button>
          )}
        </>
      )}
    </Fetched>
  );
}

export function RecordTable<Item extends { id: string }>({
  list,
  empty,
  ...rows
}: ListingProps<Item> & RowsProps<Item>): ReactNode {
  return (
    <Listing list={list} empty={empty}>
      {(items) => <Rows items={items} {...rows} />}
    </Listing>
  );
}
