import { savedFeedback, tapFeedback } from '../../src/device/haptics';
import { phone } from '../support/phone';

test('a choice is a light tap, and a save a success', () => {
  tapFeedback();
  savedFeedback();
  expect(phone.haptics.felt).toEqual(['light', 'success']);
});

test('a phone with no motor does nothing', () => {
  phone.haptics.hasMotor = false;
  tapFeedback();
  savedFeedback();
  expect(phone.haptics.felt).toEqual([]);
});
