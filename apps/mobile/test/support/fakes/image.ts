/** expo-image, as a view that keeps its props, so that a test can read `source` and fire `error`. */
import { createElement } from 'react';
import { View } from 'react-native';

export const imageCache = {
  cleared: [] as string[],
  reset: () => Object.assign(imageCache, { cleared: [] }),
};

const Image = (props) => createElement(View, props);

export const imageModule = {
  Image: Object.assign(Image, {
    clearMemoryCache: async () => imageCache.cleared.push('memory') > 0,
    clearDiskCache: async () => imageCache.cleared.push('disk') > 0,
  }),
};
