import type { TextInputProps } from 'react-native';
import { rememberTap } from './second-tap';

/** Props with which a tap on a text field counts as a first tap. */
export const FIELD_TAPS: TextInputProps = { onTouchEnd: rememberTap };
