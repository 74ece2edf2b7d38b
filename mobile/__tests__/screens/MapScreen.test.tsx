import { fireEvent, screen } from '@testing-library/react-native';
import { GeoApiError } from '../../src/services/GeoApi';
import { buildFix, buildPlace, buildPoint, START } from '../support/builders';
import { createTestServices } from '../support/createTestServices';
import {
  advanceTime,
  emitEvent,
  openPlaceDetail,
  pressControl,
  renderApp,
} from '../support/renderApp';

jest.useFakeTimers();

const matchPoint = ({ lat, lon }) => ({ lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) });
const getLastCameraMove = services => services.map.handle.moveCamera.mock.lastCall;

async function renderLocatedApp() {
  const { services } = await renderApp();
  await emitEvent(services.events.fix, buildFix());
  return services;
}

async function fireMapEvent(name, ...eventArguments) {
  fireEvent(screen.getByTestId('map'), name, ...eventArguments);
  await advanceTime();
}

async function panMapTo(center) {
  await fireMapEvent('gestureStart');
  await fireMapEvent('cameraIdle', { center, zoom: 16 }, true);
}

describe('camera', () => {
  test('opens on the covered area without a location', async () => {
    const { services } = await renderApp();

    expect(getLastCameraMove(services)[0].center.lon).toBeCloseTo(5.1);
  });

  test('moves to the first fix', async () => {
    const services = await renderLocatedApp();

    expect(getLastCameraMove(services)[0].center).toEqual(matchPoint(START));
  });

  test('stays where the user panned before the first fix', async () => {
    const { services } = await renderApp();
    await panMapTo(buildPoint({ eastM: 900 }));
    services.map.handle.moveCamera.mockClear();

    await emitEvent(services.events.fix, buildFix());

    expect(services.map.handle.moveCamera).not.toHaveBeenCalled();
  });

  test('returns to the user in 300 ms on Recenter', async () => {
    const services = await renderLocatedApp();
    await panMapTo(buildPoint({ eastM: 900 }));
    services.map.handle.moveCamera.mockClear();

    await pressControl('Recenter');

    expect(getLastCameraMove(services)).toEqual([{ center: matchPoint(START), zoom: 16.5 }, 300]);
  });

  test('jumps with reduced motion', async () => {
    const services = await renderLocatedApp();
    await emitEvent(services.events.accessibility, { isReduceMotionEnabled: true, fontScale: 1 });

    await pressControl('Recenter');

    expect(getLastCameraMove(services)[1]).toBe(0);
  });
});

describe('categories', () => {
  test('has the six chips', async () => {
    await renderApp();

    const labels = screen.getAllByRole('radio').map(chip => chip.props.accessibilityLabel);
    expect(labels).toEqual(['Café', 'Bank', 'Pharmacy', 'Supermarket', 'Restaurant', 'ATM']);
  });

  test('late results do not move the map from a pin dropped meanwhile', async () => {
    const services = await renderLocatedApp();
    services.geoApi.findPlacesByCategory.mockReturnValue(
      new Promise(resolve => setTimeout(resolve, 1000, [buildPlace()])),
    );
    const point = buildPoint({ eastM: 50 });
    await pressControl('Café', 'radio');
    await fireMapEvent('longPress', point);

    await advanceTime(1000);

    expect(getLastCameraMove(services)[0].center).toEqual(matchPoint(point));
  });

  test('searches around the map centre', async () => {
    const services = await renderLocatedApp();
    const center = buildPoint({ eastM: 900 });
    await panMapTo(center);

    await pressControl('Pharmacy', 'radio');

    expect(services.geoApi.findPlacesByCategory.mock.calls).toEqual([
      [{ category: 'pharmacy', near: center }],
    ]);
  });

  test('lists each result with its distance from the user', async () => {
    await renderLocatedApp();

    await pressControl('Café', 'radio');

    expect(
      screen.getByRole('button', { name: 'Café Linden, Mill Street 4, Riverton, 360 m' }),
    ).toBeOnTheScreen();
  });

  test('measures from the map centre without a location', async () => {
    await renderApp();
    await panMapTo(buildPoint({ northM: 300, eastM: 200 }));

    await pressControl('Café', 'radio');

    expect(screen.getByRole('button', { name: /^Café Linden, .*, 0 m$/ })).toBeOnTheScreen();
  });

  test('opens Place Detail from a pin', async () => {
    await renderLocatedApp();
    await pressControl('Café', 'radio');

    fireEvent.press(screen.getByLabelText('Café Linden, pin'));

    expect(screen.getByRole('heading', { name: 'Café Linden' })).toBeOnTheScreen();
  });

  test('returns from Place Detail to the results on the back button', async () => {
    const services = await renderLocatedApp();
    await pressControl('Café', 'radio');
    await pressControl(/^Café Linden, Mill/);

    await emitEvent(services.events.backButton);

    expect(screen.getByText('Cafés nearby')).toBeOnTheScreen();
  });

  test('fits the results that arrive after Retry', async () => {
    const services = await renderLocatedApp();
    services.geoApi.findPlacesByCategory.mockRejectedValueOnce(new GeoApiError('no_connection'));
    await pressControl('Café', 'radio');

    await pressControl('Retry');

    expect(getLastCameraMove(services)[0].center.lon).toBeCloseTo(
      buildPoint({ eastM: 100 }).lon,
      5,
    );
  });

  test('closes the results when the selected chip is pressed again', async () => {
    await renderLocatedApp();
    await pressControl('Café', 'radio');

    await pressControl('Café', 'radio');

    expect(screen.queryByText('Cafés nearby')).toBeNull();
  });

  test('offers no new search before the user pans', async () => {
    await renderLocatedApp();
    await pressControl('Café', 'radio');

    await fireMapEvent('cameraIdle', { center: buildPoint({ eastM: 900 }), zoom: 16 }, false);

    expect(screen.queryByText('Search this area')).toBeNull();
  });

  test('searches the new centre on Search this area', async () => {
    const services = await renderLocatedApp();
    const center = buildPoint({ eastM: 900 });
    await pressControl('Café', 'radio');
    await panMapTo(center);

    await pressControl('Search this area');

    expect(services.geoApi.findPlacesByCategory).toHaveBeenLastCalledWith({
      category: 'cafe',
      near: center,
    });
  });

  test('offers the covered area when an empty search lies outside it', async () => {
    const services = await renderLocatedApp();
    services.geoApi.findPlacesByCategory.mockResolvedValue([]);
    await panMapTo({ lat: 40, lon: -3 });
    await pressControl('Bank', 'radio');

    await pressControl('Show covered area');

    expect(getLastCameraMove(services)[0].center.lon).toBeCloseTo(5.1);
  });
});

describe('Place Detail', () => {
  test.each(['Café · 360 m away', 'Mill Street 4, Riverton', '52.09270, 5.11293'])(
    'shows "%s"',
    async text => {
      await renderLocatedApp();

      await openPlaceDetail();

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  test('shares the name, the coordinates and a map link', async () => {
    const services = await renderLocatedApp();
    await openPlaceDetail();

    await pressControl('Share');

    expect(services.share.shareText).toHaveBeenCalledWith(
      'Café Linden\n52.09270, 5.11293\nhttps://www.google.com/maps/search/?api=1&query=52.09270,5.11293',
    );
  });

  test('shows a toast when sharing fails', async () => {
    const services = await renderLocatedApp();
    services.share.shareText.mockRejectedValue(new Error('No activity'));
    await openPlaceDetail();

    await pressControl('Share');

    expect(screen.getByText('Couldn’t share this place. Try again.')).toBeOnTheScreen();
  });

  test('opens with the address of a long-pressed point', async () => {
    await renderLocatedApp();

    await fireMapEvent('longPress', buildPoint({ eastM: 50 }));

    expect(screen.getByRole('heading', { name: 'Harbour Road 1' })).toBeOnTheScreen();
  });

  test('opens a long-pressed point without an address when offline', async () => {
    const services = createTestServices();
    services.geoApi.reverseGeocode.mockRejectedValue(new GeoApiError('no_connection'));
    await renderApp(services);

    await fireMapEvent('longPress', START);

    expect(screen.getByRole('heading', { name: 'Dropped pin' })).toBeOnTheScreen();
  });

  test('takes the screen reader’s focus once it is laid out', async () => {
    const services = await renderLocatedApp();
    await openPlaceDetail();

    fireEvent(screen.getByRole('heading', { name: 'Café Linden' }), 'layout');

    expect(services.accessibility.focusView).toHaveBeenCalledTimes(1);
  });
});

test('closing a sheet returns the screen reader’s focus to the control that opened it', async () => {
  const services = await renderLocatedApp();
  await pressControl('Café', 'radio');

  await pressControl('Clear search');

  const [view] = services.accessibility.focusView.mock.lastCall;
  expect(view.props.accessibilityLabel).toBe('Café');
});

test('shares the user’s location', async () => {
  const services = await renderLocatedApp();

  await pressControl('Share location');

  expect(services.share.shareText).toHaveBeenCalledWith(
    expect.stringContaining('query=52.09000,5.11000'),
  );
});
