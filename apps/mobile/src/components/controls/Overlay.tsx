import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useLockScreen } from '../../providers/lock';
import { OutsideScrollArea } from './ScrollArea';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The app's one modal, open for as long as it is rendered. The lock covers it and never hides it: on iOS,
 * hiding a modal under the camera or another modal dismisses that instead, and what is left takes every touch.
 */
export function Overlay({ title, onClose, children }: Props): ReactElement {
  const lockScreen = useLockScreen();
  const isLocked = Boolean(lockScreen);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => {
        if (!isLocked) onClose();
      }}
    >
      <OutsideScrollArea>
        <View aria-hidden={isLocked} collapsable={false} style={{ flex: 1 }}>
          {children}
        </View>
        {lockScreen}
      </OutsideScrollArea>
    </Modal>
  );
}
