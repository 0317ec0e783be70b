import { Pagination, type PaginationProps } from 'antd';
import type { ReactNode } from 'react';

/** For lists that the browser holds whole. */
export function Pager(
  props: Pick<PaginationProps, 'total' | 'pageSize' | 'current' | 'onChange'>,
): ReactNode {
  return (
    <Pagination align="end" responsive hideOnSinglePage showLessItems showSizeChanger={false} {...props} />
  );
}
