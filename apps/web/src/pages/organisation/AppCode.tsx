import { QrcodeOutlined } from '@ant-design/icons';
import { PALETTES, appLink, t } from '@fleet-tyres/shared';
import { Alert, Button, Modal, QRCode, Typography } from 'antd';
import { useState, type ReactNode } from 'react';

// Some cameras read only dark on light, whatever the portal's theme.
const { words, card } = PALETTES.light;
const LOOPBACK = ['localhost', '127.0.0.1', '[::1]'];

/** The app's link as a QR code, for a phone's own camera. */
export function AppCode(): ReactNode {
  const [isShown, setShown] = useState(false);
  const link = appLink(location.origin);
  return (
    <>
      <Button icon={<QrcodeOutlined aria-hidden />} onClick={() => setShown(true)}>
        {t('portal.people.appCode')}
      </Button>
      <Modal
        open={isShown}
        title={t('portal.people.appCode')}
        width={360}
        footer={null}
        mask={{ closable: false }}
        onCancel={() => setShown(false)}
      >
        <div className="stack">
          <div className="centred" style={{ padding: 20, background: card }}>
            <QRCode
              value={link}
              type="svg"
              size={200}
              bordered={false}
              color={words}
              bgColor={card}
              aria-label={link}
              style={{ borderRadius: 0 }}
            />
          </div>
          <span>{t('portal.people.appCodeHint')}</span>
          <Typography.Text copyable>{link}</Typography.Text>
          {LOOPBACK.includes(location.hostname) && (
            <Alert type="warning" showIcon title={t('portal.people.appCodeLocal')} />
          )}
        </div>
      </Modal>
    </>
  );
}
