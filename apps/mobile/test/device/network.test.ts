import { refreshConnection, watchConnection } from '../../src/device/network';
import { phone } from '../support/phone';

const settle = () => new Promise((resolve) => setTimeout(resolve));

let stop;
afterEach(() => stop());

async function watch() {
  const heard: boolean[] = [];
  stop = watchConnection((isConnected) => heard.push(isConnected));
  await settle();
  return heard;
}

test('watching the connection sends no request to anyone', async () => {
  await watch();
  phone.connection.set(false);
  phone.connection.set(true);
  refreshConnection();
  await settle();
  expect(fetch).not.toHaveBeenCalled();
});

test('only changes are told, until watching stops', async () => {
  const heard = await watch();
  for (const isConnected of [true, false, false, null, true, true]) phone.connection.set(isConnected);
  stop();
  phone.connection.set(false);
  expect(heard).toEqual([false, true]);
});

test('a phone that starts offline is told so', async () => {
  phone.connection.set(false);
  expect(await watch()).toEqual([false]);
});

test('a change missed in the background is heard on refresh', async () => {
  const heard = await watch();
  phone.connection.isConnected = false;
  refreshConnection();
  await settle();
  expect(heard).toEqual([false]);
});
