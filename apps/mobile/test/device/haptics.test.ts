import { alertFeedback, savedFeedback, tapFeedback } from '../../src/device/haptics';
import { phone } from '../support/phone';

const giveEach = () => [tapFeedback, savedFeedback, alertFeedback].forEach((give) => give());

test('a choice is a light tap, a save a success, and an alert a warning', () => {
  giveEach();
  expect(phone.haptics.felt).toEqual(['light', 'success', 'warning']);
});

test('on a phone with no motor, every refusal is handled', () => {
  phone.haptics.hasMotor = false;
  giveEach();
  expect(phone.haptics).toMatchObject({ refused: 3, unhandled: 0 });
});
