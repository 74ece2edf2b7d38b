import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image, PixelRatio, Text } from 'react-native';
import { CAPTURE_TIMEOUT_MS } from '../../src/components/routes/details/PageCapture';
import { SNAPSHOT_TIMEOUT_MS } from '../../src/components/routes/details/SnapshotMap';
import { selectSavedRoutes } from '../../src/store/savedRoutesSlice';
import { lightPalette } from '../../src/styles/palettes';
import { buildRouteWithSteps, LONG_INSTRUCTION } from '../export/exportBuilders';
import { createTestServices } from '../support/createTestServices';
import {
  advanceTime,
  emitEvent,
  openRouteOptions,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {
  closeApp,
  createServicesWithRoutes,
  renderSavedRoutes,
  STORED_SNAPSHOT,
} from './savedRouteSupport';

jest.useFakeTimers();

const MAP_SNAPSHOT = 'c25hcHNob3Q=';
const HIDDEN = { includeHiddenElements: true };

function selectDarkTheme(services) {
  services.storedValues.set('northstep.settings', '{"version":1,"data":{"theme":"dark"}}');
  return services;
}

/** Returns before the map has delivered its snapshot. */
async function openPlannedRoute(services = createTestServices()) {
  const app = await renderApp(services);
  await openRouteOptions();
  await pressControl('Route Details');
  return app;
}

async function openSavedRoute(services = createServicesWithRoutes(['Commute'])) {
  const app = await renderSavedRoutes(services);
  await pressControl(/^Commute, /);
  return app;
}

const getCapturedView = () => screen.getByTestId('page-capture', HIDDEN);
const getPreviewImage = () =>
  within(screen.getByRole('img', { name: 'Map of the route' })).UNSAFE_getByType(Image);

/** Sends the layout and load events that the platform sends for the page under capture. */
async function drawCapturedPage() {
  fireEvent(getCapturedView(), 'layout');
  fireEvent(within(getCapturedView()).UNSAFE_getByType(Image), 'load');
  await advanceTime(200);
}

describe('the preview', () => {
  test('shows the title, the ends, the summary and the steps', async () => {
    await openPlannedRoute();

    [
      'Walk to Café Linden',
      'From Harbour Road 1 to Café Linden, Mill Street 4',
      '6 min',
      '500 m',
      'Turn right onto Mill Street',
      'Café Linden is on your left',
    ].forEach(text => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  test('lists every step and says how many the export shows', async () => {
    await openSavedRoute(createServicesWithRoutes(['Commute'], buildRouteWithSteps(26)));

    expect(screen.getByText('Turn onto Street 26')).toBeOnTheScreen();
    expect(screen.getByText('The PDF and the image show the first 24 steps.')).toBeOnTheScreen();
  });
});

describe('the snapshot', () => {
  test('replaces the outline, and its map is released', async () => {
    await openPlannedRoute();

    await advanceTime(500);

    expect(getPreviewImage().props.source.uri).toBe(`data:image/jpeg;base64,${MAP_SNAPSHOT}`);
    expect(screen.queryByTestId('map', HIDDEN)).toBeNull();
  });

  test('comes from a light map in the dark theme', async () => {
    await openPlannedRoute(selectDarkTheme(createTestServices()));

    expect(screen.getByTestId('map', HIDDEN)).toHaveProp('colors', lightPalette.map);
    expect(screen.getAllByTestId('map-line', HIDDEN)[1]).toHaveProp('color', lightPalette.route);
  });

  test.each([
    ['fails', () => Promise.reject(new Error('no map')), 500],
    ['never arrives', () => new Promise(() => {}), SNAPSHOT_TIMEOUT_MS],
  ])('is the outline when it %s', async (_description, takeSnapshot, durationMs) => {
    const services = createTestServices();
    services.map.handle.takeSnapshot.mockImplementation(takeSnapshot);
    await openPlannedRoute(services);

    await advanceTime(durationMs);

    expect(screen.getByRole('img', { name: 'Outline of the route' })).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('is ignored when it arrives after the timeout', async () => {
    const services = createTestServices();
    services.map.handle.takeSnapshot.mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, SNAPSHOT_TIMEOUT_MS, MAP_SNAPSHOT)),
    );
    await openPlannedRoute(services);

    await advanceTime(SNAPSHOT_TIMEOUT_MS);
    await advanceTime(1000);

    expect(screen.getByRole('img', { name: 'Outline of the route' })).toBeOnTheScreen();
  });

  test('is the outline when the stored file is missing', async () => {
    const services = createServicesWithRoutes(['Commute']);
    services.documentFiles.clear();

    await openSavedRoute(services);

    expect(screen.getByRole('img', { name: 'Outline of the route' })).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  test('is the outline when the stored file is no image', async () => {
    await openSavedRoute();

    fireEvent(getPreviewImage(), 'error');

    expect(screen.getByRole('img', { name: 'Outline of the route' })).toBeOnTheScreen();
  });
});

describe('Save Route', () => {
  test('shows progress while it waits for the snapshot', async () => {
    await openPlannedRoute();

    await pressControl('Save Route');

    expect(screen.getByRole('button', { name: 'Save Route' })).toBeBusy();
  });

  test('stores the snapshot with the route', async () => {
    const { services } = await openPlannedRoute();

    await pressControl('Save Route');
    await advanceTime(500);

    expect(screen.getByText('Route saved')).toBeOnTheScreen();
    expect([...services.documentFiles.values()]).toEqual([MAP_SNAPSHOT]);
  });

  test('saves one route on a double tap', async () => {
    const { store } = await openPlannedRoute();

    await pressControl('Save Route');
    await pressControl('Save Route');
    await advanceTime(1000);

    expect(selectSavedRoutes(store.getState())).toHaveLength(1);
    expect(screen.getByRole('button', { name: 'Saved' })).toBeDisabled();
  });

  test('completes when the user goes back before the snapshot', async () => {
    const { store } = await openPlannedRoute();

    await pressControl('Save Route');
    await pressControl('Back');

    expect(selectSavedRoutes(store.getState())).toHaveLength(1);
  });

  test('stays available after a failed write', async () => {
    const { services } = await openPlannedRoute();
    services.keyValueStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    await pressControl('Save Route');
    await advanceTime(1000);

    expect(screen.getByText(/^Couldn’t save to this phone/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save Route' })).toBeEnabled();
  });
});

describe('PDF', () => {
  test('acceptance check 10: a saved route opens offline with its snapshot and makes a PDF', async () => {
    const firstLaunch = await openPlannedRoute();
    await pressControl('Save Route');
    await advanceTime(500);
    const { services } = await renderSavedRoutes(closeApp(firstLaunch.services));
    await emitEvent(services.events.connection, false);
    Object.values(services.geoApi).forEach(method =>
      method.mockRejectedValue(new Error('offline')),
    );
    services.map.handle.takeSnapshot.mockRejectedValue(new Error('offline'));

    await pressControl(/^Walk to Café Linden, /);
    await pressControl('PDF');

    expect(screen.getByText('Turn right onto Mill Street')).toBeOnTheScreen();
    expect(getPreviewImage().props.source.uri).toContain(MAP_SNAPSHOT);
    expect(services.exportFiles.renderPdf.mock.calls[0][0]).toContain(MAP_SNAPSHOT);
    expect(services.share.shareFile).toHaveBeenCalledWith({
      uri: 'file:///cache/Northstep-Walk-to-Café-Linden.pdf',
      mimeType: 'application/pdf',
    });
  });

  test('opens one share sheet on a double tap', async () => {
    const { services } = await openSavedRoute();

    await pressControl('PDF');
    await pressControl('PDF');

    expect(services.share.shareFile).toHaveBeenCalledTimes(1);
  });

  test('reports no success when the share sheet is closed', async () => {
    const { services } = await openSavedRoute();
    services.share.shareFile.mockResolvedValue(false);

    await pressControl('PDF');

    expect(screen.queryByText(/shared|Couldn’t/)).toBeNull();
  });

  test.each([
    ['printing fails', () => Promise.reject(new Error('timeout'))],
    ['it has two pages', async () => ({ uri: 'file:///a.pdf', pageCount: 2 })],
  ])('shows an error when %s', async (_description, renderPdf) => {
    const { services } = await openSavedRoute();
    services.exportFiles.renderPdf.mockImplementation(renderPdf);

    await pressControl('PDF');

    expect(screen.getByText('Couldn’t share the PDF. Try again.')).toBeOnTheScreen();
    expect(services.share.shareFile).not.toHaveBeenCalled();
  });

  test('opens no share sheet after the user has gone back', async () => {
    const { services } = await openPlannedRoute();

    await pressControl('PDF');
    await pressControl('Back');
    await advanceTime(1000);

    expect(services.share.shareFile).not.toHaveBeenCalled();
  });
});

describe('Photos', () => {
  test('acceptance check 8: saves one upright image with the map, summary and steps', async () => {
    const { services } = await openSavedRoute();

    await pressControl('Photos');
    const page = within(getCapturedView());
    expect(page.UNSAFE_getByType(Image).props.source.uri).toContain(STORED_SNAPSHOT);
    expect(page.getByText('6 min', HIDDEN)).toBeOnTheScreen();
    expect(page.getByText('Turn right onto Mill Street', HIDDEN)).toBeOnTheScreen();
    await drawCapturedPage();

    expect(services.exportFiles.captureView.mock.calls[0][1]).toEqual({
      width: 1190,
      height: 1684,
    });
    expect(services.photoLibrary.saveImage.mock.calls).toEqual([
      [{ uri: 'file:///cache/Northstep-Commute.png', mimeType: 'image/png' }],
    ]);
    expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
  });

  test('acceptance check 9: denied access shows an error with a settings link', async () => {
    const { services } = await openSavedRoute();
    services.photoLibrary.requestPermission.mockResolvedValue(false);

    await pressControl('Photos');
    expect(screen.getByText(/needs permission to add to your photos/)).toBeOnTheScreen();
    await pressControl('Open Settings');

    expect(services.system.openAppSettings).toHaveBeenCalledTimes(1);
    expect(services.photoLibrary.saveImage).not.toHaveBeenCalled();
  });

  test('saves one image on a double tap', async () => {
    const { services } = await openSavedRoute();

    await pressControl('Photos');
    await drawCapturedPage();
    await pressControl('Photos');

    expect(services.photoLibrary.requestPermission).toHaveBeenCalledTimes(1);
    expect(services.photoLibrary.saveImage).toHaveBeenCalledTimes(1);
  });

  test('does not capture before the snapshot has loaded', async () => {
    const { services } = await openSavedRoute();

    await pressControl('Photos');
    fireEvent(getCapturedView(), 'layout');
    await advanceTime(1000);

    expect(services.exportFiles.captureView).not.toHaveBeenCalled();
  });

  test('draws 25 long steps on an opaque light page in the dark theme', async () => {
    const route = buildRouteWithSteps(25, stepNumber => `${LONG_INSTRUCTION} ${stepNumber}`);
    await openSavedRoute(selectDarkTheme(createServicesWithRoutes(['Commute'], route)));

    await pressControl('Photos');

    const lastStep = within(getCapturedView()).getByText(`${LONG_INSTRUCTION} 25`, HIDDEN);
    expect(getCapturedView()).toHaveStyle({ backgroundColor: '#FFFFFF' });
    expect(lastStep).toHaveStyle({ color: lightPalette.text });
  });

  test('ignores the phone’s text size', async () => {
    await openSavedRoute();

    await pressControl('Photos');

    const texts = within(getCapturedView()).UNSAFE_getAllByType(Text);
    expect(new Set(texts.map(({ props }) => props.allowFontScaling))).toEqual(new Set([false]));
  });

  test('lays the page out with 1190 × 1684 pixels on a low-density screen', async () => {
    await openSavedRoute();
    const getPixelRatio = jest.spyOn(PixelRatio, 'get').mockReturnValue(1);

    await pressControl('Photos');
    getPixelRatio.mockRestore();

    expect(getCapturedView()).toHaveStyle({ width: 1190, height: 1684 });
  });

  test.each([
    ['the page is never drawn', () => advanceTime(CAPTURE_TIMEOUT_MS)],
    ['the user goes back first', () => pressControl('Back')],
  ])('shows an error when %s', async (_description, interruptCapture) => {
    await openSavedRoute();

    await pressControl('Photos');
    await interruptCapture();

    expect(screen.getByText('Couldn’t save the image to Photos. Try again.')).toBeOnTheScreen();
  });
});

describe('Share', () => {
  test.each([
    ['PDF', 'application/pdf'],
    ['GPX', 'application/gpx+xml'],
  ])('offers a %s file', async (label, mimeType) => {
    const { services } = await openSavedRoute();

    await pressControl('Share');
    await pressControl(new RegExp(`^${label}, `));

    expect(services.share.shareFile).toHaveBeenCalledWith(expect.objectContaining({ mimeType }));
  });

  test('offers the image without asking for photo access', async () => {
    const { services } = await openSavedRoute();

    await pressControl('Share');
    await pressControl(/^Image, /);
    await drawCapturedPage();

    expect(services.share.shareFile.mock.calls[0][0].mimeType).toBe('image/png');
    expect(services.photoLibrary.requestPermission).not.toHaveBeenCalled();
  });
});

test('Start navigates a saved route without a route request', async () => {
  const { services } = await openSavedRoute();

  await pressControl('Start');

  expect(screen.getByRole('button', { name: /^Stop/ })).toBeOnTheScreen();
  expect(services.geoApi.planRoutes).not.toHaveBeenCalled();
});
