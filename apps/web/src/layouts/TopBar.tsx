import { LogoutOutlined, MenuOutlined, MobileOutlined, UserOutlined } from '@ant-design/icons';
import { t } from '@fleet-tyres/shared';
import { Button, Drawer, Popover } from 'antd';
import { useState, type ReactNode } from 'react';
import { Link, NavLink } from 'react-router';
import { signOut } from '../api/session';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useMe } from '../hooks/useMe';
import { useTask } from '../hooks/useTask';
import { useUrgentCount } from '../hooks/useWorkshop';
import mark from '../mark.svg';

function AccountCard(): ReactNode {
  const { user, organisation } = useMe();
  const signingOut = useTask(signOut);
  return (
    <div className="account stack">
      <div>
        <strong>{user.name}</strong>
        <div className="quiet">{`${t(`role.${user.role}`)} · ${organisation.name}`}</div>
      </div>
      <Button href="/app/" icon={<MobileOutlined aria-hidden />}>
        {t('portal.bar.openApp')}
      </Button>
      <Button icon={<LogoutOutlined aria-hidden />} {...signingOut}>
        {t('portal.bar.signOut')}
      </Button>
    </div>
  );
}

export function TopBar({ links }: { links: { to: string; title: string }[] }): ReactNode {
  const { user } = useMe();
  const count = useUrgentCount();
  useLiveUpdates();
  const [isMenuOpen, setMenuOpen] = useState(false);
  const navigation = (className: string): ReactNode => (
    <nav className={className} aria-label={t('portal.bar.pages')}>
      {links.map(({ to, title }) => (
        <NavLink key={to} to={to} end={to === '/'} onClick={() => setMenuOpen(false)}>
          {title}
          {to === '/defects' && count > 0 && (
            <span aria-hidden className="pill solid danger" title={t('portal.bar.urgent', { count })}>
              {count}
            </span>
          )}
        </NavLink>
      ))}
    </nav>
  );
  return (
    <header className="top-bar">
      <Button
        className="menu-button"
        type="text"
        icon={<MenuOutlined aria-hidden />}
        aria-label={t('portal.bar.pages')}
        onClick={() => setMenuOpen(true)}
      />
      <Link to="/" className="product">
        <img src={mark} alt="" width={28} height={28} />
        {t('product')}
      </Link>
      {navigation('links')}
      {/* The card opens inside the bar, so that Tab reaches it next. */}
      <Popover
        trigger="click"
        placement="bottomRight"
        content={<AccountCard />}
        getPopupContainer={(button) => button.parentElement ?? document.body}
      >
        <Button
          className="account-button"
          type="text"
          icon={<UserOutlined aria-hidden />}
          aria-label={t('portal.bar.account', { name: user.name })}
        >
          <span className="one-line">{user.name}</span>
        </Button>
      </Popover>
      <Drawer
        title={t('product')}
        placement="left"
        size={280}
        open={isMenuOpen}
        onClose={() => setMenuOpen(false)}
      >
        {navigation('menu-links')}
      </Drawer>
    </header>
  );
}
