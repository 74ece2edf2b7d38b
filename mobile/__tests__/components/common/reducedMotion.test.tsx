import BottomSheet from '@gorhom/bottom-sheet';
import { screen } from '@testing-library/react-native';
import { ActivityIndicator, Modal } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';
import { ScreenStackItem } from 'react-native-screens';
import { createServicesWithRoutes, renderSavedRoutes } from '../../screens/savedRouteSupport';
import { emitEvent, openPlaceDetail, pressControl, renderApp } from '../../support/renderApp';

jest.useFakeTimers();

const SETTINGS = { isScreenReaderEnabled: false, isReduceMotionEnabled: true, fontScale: 1 };

async function reduceMotion(launch) {
  const { services } = await launch;
  await emitEvent(services.events.accessibility, SETTINGS);
  return services;
}

const openSavedRoutes = () =>
  reduceMotion(renderSavedRoutes(createServicesWithRoutes(['Commute'])));

test('screens change without a transition', async () => {
  await openSavedRoutes();

  await pressControl(/^Commute, /);

  const items = screen.UNSAFE_getAllByType(ScreenStackItem);
  expect(items.map(({ props }) => props.stackAnimation)).toEqual(['none', 'none']);
});

test('a dialog opens without a fade', async () => {
  await openSavedRoutes();

  await pressControl('More actions for Commute');

  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('none');
});

test('a sheet jumps to its height', async () => {
  await reduceMotion(renderApp());

  await openPlaceDetail();

  expect(screen.UNSAFE_getByType(BottomSheet).props.overrideReduceMotion).toBe(ReduceMotion.Always);
});

test('a busy button has no spinner', async () => {
  const services = await reduceMotion(renderApp());
  services.location.getPreciseFix.mockReturnValue(new Promise(() => {}));

  await pressControl('Share location');

  expect(screen.getByRole('button', { name: 'Share location' })).toBeBusy();
  expect(screen.UNSAFE_queryByType(ActivityIndicator)).toBeNull();
});
