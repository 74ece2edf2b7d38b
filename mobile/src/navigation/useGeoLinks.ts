import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import { dropPin } from '../store/browseThunks';
import { useAppDispatch } from '../store/hooks';
import { toastShown } from '../store/toastSlice';
import { parseGeoUri } from './parseGeoUri';

/** Opens `geo:` links, on a cold start too: a point in Place Detail, and text in Search. */
export function useGeoLinks(): void {
  const { links } = useServices();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  useEffect(
    () =>
      links.watchUrls(url => {
        const link = parseGeoUri(url);
        if (!link) {
          dispatch(toastShown({ kind: 'error', message: 'That link has no place in it.' }));
        } else if (link.kind === 'search') {
          navigation.navigate('Search', { target: 'map', query: link.query });
        } else {
          void dispatch(dropPin(link.point, link.label));
          navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
        }
      }),
    [dispatch, links, navigation],
  );
}
