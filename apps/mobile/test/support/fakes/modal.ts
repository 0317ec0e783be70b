/**
 * What hiding a Modal does on iOS, after RCTModalHostViewComponentView.mm. Its view controller is told to
 * dismiss, and one that has presented another dismisses that instead. It then stays, empty, over the app.
 */
import { Modal } from 'react-native';
import { camera } from './picker';

const fresh = () => ({ presented: [], isFrozen: false });

export const modals = { ...fresh(), reset: () => Object.assign(modals, fresh()) };

function present(modal, isWanted) {
  const { presented } = modals;
  if (isWanted === presented.includes(modal)) return;
  if (isWanted) presented.push(modal);
  else if (presented.at(-1) !== modal || Date.now() < camera.onScreenUntil) modals.isFrozen = true;
  else presented.pop();
}

Object.assign(Modal.prototype, {
  componentDidMount() {
    present(this, this.props.visible !== false);
  },
  // Before the render, because the native views are updated from the outside in.
  shouldComponentUpdate({ visible }) {
    present(this, visible !== false);
    return true;
  },
  componentWillUnmount() {
    present(this, false);
  },
});
