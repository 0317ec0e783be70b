import { canLock, unlock } from '../../src/device/biometrics';
import { phone } from '../support/phone';

test.each([
  [true, true, true],
  [true, false, false],
  [false, false, false],
])(
  'with a sensor: %s, and a finger enrolled: %s, the lock is offered: %s',
  async (hasHardware, isEnrolled, can) => {
    Object.assign(phone.biometrics, { hasHardware, isEnrolled });
    expect(await canLock()).toBe(can);
  },
);

test.each([
  ['biometric', true],
  ['passcode', true],
  ['cancel', false],
] as const)('answering the prompt with %s unlocks: %s', async (answer, isUnlocked) => {
  phone.biometrics.answer = answer;
  expect(await unlock('Unlock')).toBe(isUnlocked);
  expect(phone.biometrics.prompts).toEqual(['Unlock']);
});

test('two calls at once share one prompt, and a later call asks again', async () => {
  expect(await Promise.all([unlock('First'), unlock('Second')])).toEqual([true, true]);
  await unlock('Third');
  expect(phone.biometrics.prompts).toEqual(['First', 'Third']);
});

test('the app stays locked when the screen lock has been removed', async () => {
  phone.biometrics.isEnrolled = false;
  expect(await unlock('Unlock')).toBe(false);
});

test('the app stays locked when the library throws', async () => {
  jest
    .spyOn(require('expo-local-authentication'), 'authenticateAsync')
    .mockRejectedValueOnce(new Error('No activity'));
  expect(await unlock('Unlock')).toBe(false);
});
