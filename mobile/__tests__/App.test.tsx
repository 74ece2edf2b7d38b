import { screen } from '@testing-library/react-native';
import { getBannerLabel, sendFix, startNavigation } from './components/guidance/support';
import { createTestServices } from './support/createTestServices';
import { renderApp } from './support/renderApp';

jest.useFakeTimers();

test('keeps the launch screen while the stored settings load', async () => {
  const services = createTestServices();
  services.keyValueStorage.getItem.mockReturnValue(new Promise(() => {}));

  await renderApp(services);

  expect(services.lifecycle.hideLaunchScreen).not.toHaveBeenCalled();
});

test('hides the launch screen when the storage cannot be read', async () => {
  const services = createTestServices();
  services.keyValueStorage.getItem.mockRejectedValue(new Error('disk I/O error'));

  await renderApp(services);

  expect(services.lifecycle.hideLaunchScreen).toHaveBeenCalledTimes(1);
});

describe('after Android recreates the activity during navigation', () => {
  async function recreateActivity() {
    const { services } = await startNavigation();
    screen.unmount();
    await sendFix(services, [0, 100]);
    await renderApp(services);
    return services;
  }

  test('Navigation shows the progress made meanwhile', async () => {
    await recreateActivity();

    expect(getBannerLabel()).toBe('200 m, Turn right onto Mill Street');
  });

  test('one position watch runs', async () => {
    const services = await recreateActivity();

    expect(services.events.fix.listeners.size).toBe(1);
  });
});
