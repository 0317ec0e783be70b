/** Jest's text field has no focus. This gives it one, so that digits can go where a keyboard would send them. */
import { TextInput } from 'react-native';

let focused = null;

function moveFocus(field) {
  const before = focused;
  focused = field;
  if (before !== field) before?.props.onBlur?.();
}

Object.assign(TextInput.prototype, {
  focus() {
    moveFocus(this);
  },
  componentDidMount() {
    if (this.props.autoFocus) moveFocus(this);
  },
  componentWillUnmount() {
    if (focused === this) focused = null;
  },
});

/** The label of the field that has the focus. */
export const focusedLabel = (): string | null => focused?.props['aria-label'] ?? null;

export function focusOn(element) {
  let owner = element;
  while (owner.type !== TextInput) owner = owner.parent;
  owner.instance.focus();
}
