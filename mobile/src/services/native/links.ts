import { Linking } from 'react-native';
import type { LinkService } from '../device';

export const links: LinkService = {
  watchUrls(onUrl) {
    let isWatching = true;
    const subscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
    void Linking.getInitialURL().then(url => {
      if (url && isWatching) {
        onUrl(url);
      }
    });
    return () => {
      isWatching = false;
      subscription.remove();
    };
  },
};
