import { watchConnection } from '../../src/device/network.web';

function openPage(onLine) {
  const page = new EventTarget();
  Object.assign(globalThis, { navigator: { onLine }, addEventListener: page.addEventListener.bind(page) });
  return (event) => {
    Object.assign(navigator, { onLine: event === 'online' });
    page.dispatchEvent(new Event(event));
  };
}

test.each([
  [true, ['offline', 'online'], [false, true]],
  [false, ['online'], [false, true]],
])('a page that starts online: %s hears each change, until watching stops', (onLine, events, expected) => {
  const fire = openPage(onLine);
  const heard: boolean[] = [];
  const stop = watchConnection((isConnected) => heard.push(isConnected));
  events.forEach(fire);
  stop();
  fire('offline');
  expect(heard).toEqual(expected);
});
