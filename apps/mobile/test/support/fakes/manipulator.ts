/** expo-image-manipulator. Like the real one, it saves only pixels, and enlarges or distorts if asked to. */
import { files } from './file-system';

const fresh = () => ({
  /** Contexts and images that hold native memory. */
  unreleased: new Set(),
  mostPhotosOpen: 0,
});

export const manipulator = { ...fresh(), reset: () => Object.assign(manipulator, fresh()) };

function held(members) {
  const object = { ...members, release: () => manipulator.unreleased.delete(object) };
  manipulator.unreleased.add(object);
  return object;
}

function render(size) {
  const image = held({
    ...size,
    async saveAsync({ format, compress }) {
      await Promise.resolve();
      if (!manipulator.unreleased.has(image)) throw new Error('The image was already released');
      return { ...size, uri: files.addToCache({ ...size, format, quality: compress }, 'jpg') };
    },
  });
  return image;
}

function manipulate(uri) {
  const source = files.contents.get(uri);
  let size = { width: source?.width, height: source?.height };
  const context = held({
    resize({ width, height }) {
      const ratio = size.width / size.height;
      size = { width: width ?? Math.round(height * ratio), height: height ?? Math.round(width / ratio) };
      return context;
    },
    async renderAsync() {
      if (!source) throw new Error(`Could not load the image: ${uri}`);
      return render(size);
    },
  });
  const open = [...manipulator.unreleased].filter((object) => object.resize).length;
  manipulator.mostPhotosOpen = Math.max(manipulator.mostPhotosOpen, open);
  return context;
}

export const manipulatorModule = { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };
