import PhoneFormData from 'react-native/Libraries/Network/FormData';
import { phone } from '../support/phone';

const requests = [];

/** Records what would reach the phone's networking, and fails as a lost connection does. */
class RecordedRequest {
  headers = {};
  onerror;
  addEventListener = () => undefined;
  open = (method, url) => Object.assign(this, { method, url });
  setRequestHeader = (name, value) => (this.headers[name.toLowerCase()] = value);
  send(body) {
    requests.push(Object.assign(this, { body }));
    this.onerror();
  }
}

// axios looks at these once, as it loads.
Object.assign(globalThis, {
  XMLHttpRequest: RecordedRequest,
  FormData: PhoneFormData,
  navigator: { product: 'ReactNative' },
});
const platform = require('../../src/storage/platform').createPlatform('https://fleet.example.com');

afterEach(() => jest.useRealTimers());

test('a photo goes by XMLHttpRequest as a file part, with no JSON header', async () => {
  const id = platform.newId();
  await platform.photos.keep('user', id, phone.files.addToCache('a cut', 'jpg'));
  const file = await platform.photos.read('user', id);

  const upload = platform.connect(() => 'token').uploadPhoto({ id, file });

  await expect(upload).rejects.toMatchObject({ problem: { kind: 'network' } });
  const [request] = requests;
  expect(request).toMatchObject({
    method: 'POST',
    url: 'https://fleet.example.com/photos',
  });
  expect(request.headers).toMatchObject({ authorization: 'Bearer token', 'cache-control': 'no-store' });
  expect(request.headers).not.toHaveProperty('content-type');
  expect(request.body.getParts()).toMatchObject([
    { fieldName: 'id', string: id },
    { fieldName: 'file', uri: phone.files.kept()[0], type: 'image/jpeg' },
  ]);
  expect(fetch).not.toHaveBeenCalled();
});

test('a timer fires on time when the date jumps, unless it was cancelled', () => {
  jest.useFakeTimers();
  const fired: string[] = [];
  platform.clock.after(1000, () => fired.push('kept'));
  platform.clock.after(1000, () => fired.push('cancelled'))();
  jest.setSystemTime(new Date('1980-01-01'));
  jest.advanceTimersByTime(1000);
  expect(fired).toEqual(['kept']);
});
