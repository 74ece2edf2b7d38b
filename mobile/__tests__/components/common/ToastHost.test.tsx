import { act, screen } from '@testing-library/react-native';
import { toastShown } from '../../../src/store/toastSlice';
import { advanceTime, pressControl, renderApp } from '../../support/renderApp';

jest.useFakeTimers();

const ACTION_TOAST = { kind: 'error', message: 'Allow access.', action: 'open_settings' };

async function showToast(toast) {
  const { services, store } = await renderApp();
  act(() => void store.dispatch(toastShown(toast)));
  return services;
}

test('announces a toast', async () => {
  const services = await showToast({ kind: 'success', message: 'Route saved' });

  expect(services.accessibility.announce).toHaveBeenCalledWith('Route saved');
});

test('removes a toast without an action by itself', async () => {
  await showToast({ kind: 'success', message: 'Route saved' });

  await advanceTime(3500);

  expect(screen.queryByText('Route saved')).toBeNull();
});

test('keeps a toast with an action until it is dismissed', async () => {
  await showToast(ACTION_TOAST);

  await advanceTime(60_000);
  await pressControl('Dismiss');

  expect(screen.queryByText('Allow access.')).toBeNull();
});

test('opens the system settings from the action', async () => {
  const services = await showToast(ACTION_TOAST);

  await pressControl('Open Settings');

  expect(services.system.openAppSettings).toHaveBeenCalledTimes(1);
});
