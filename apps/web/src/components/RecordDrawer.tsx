import { Drawer } from 'antd';
import type { ReactNode } from 'react';
import { useLocation, useNavigate } from 'react-router';

interface Props {
  title: ReactNode;
  /** The list's address. Closing goes back to it, with its filters. */
  list: string;
  width: number;
  extra?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

export function RecordDrawer({ list, width, children, ...drawer }: Props): ReactNode {
  const navigate = useNavigate();
  const { search } = useLocation();
  return (
    <Drawer open size={width} onClose={() => void navigate({ pathname: list, search })} {...drawer}>
      {children}
    </Drawer>
  );
}
