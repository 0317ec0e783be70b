import { fireEvent, render, screen } from '@testing-library/react-native';
import { CrashGuard } from '../../src/components/controls/CrashGuard';
import { Text } from '../../src/components/controls/Text';

it('a screen that cannot be drawn says that nothing is lost, and is drawn again on Retry', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  function Sample() {
    if (isBroken) throw new Error('Sample failure');
    return <Text>Mended</Text>;
  }
  render(<Sample />, { wrapper: CrashGuard });
  expect(screen.getByText(/unsent reports are still on the phone/)).toBeVisible();

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Mended')).toBeVisible();
  logged.mockRestore();
});
