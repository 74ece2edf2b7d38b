import { act, render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '../../../src/App';
import { CHUNK_SEGMENT_COUNT } from '../../../src/components/guidance/CompletedLine';
import { buildCornerRoute, L_CORNERS, sampleOffsets } from '../../guidance/support';
import { createTestServices } from '../../support/createTestServices';
import { advanceTime, emitEvent, openRouteOptions, pressControl } from '../../support/renderApp';
import { sendFix, walk } from './support';

jest.useFakeTimers();

const mockHandleCoveredCommit = jest.fn();

function mockProfileScreen(modulePath, name) {
  const React = jest.requireActual('react');
  const Screen = jest.requireActual(modulePath)[name];
  return {
    [name]: props =>
      React.createElement(
        React.Profiler,
        { id: name, onRender: mockHandleCoveredCommit },
        React.createElement(Screen, props),
      ),
  };
}

jest.mock('../../../src/navigation/TabNavigator', () =>
  mockProfileScreen('../../../src/navigation/TabNavigator', 'TabNavigator'),
);
jest.mock('../../../src/screens/RouteOptionsScreen', () =>
  mockProfileScreen('../../../src/screens/RouteOptionsScreen', 'RouteOptionsScreen'),
);

/** Navigates a route of 250 segments, and counts the work after its first fix and heading. */
async function startCounting() {
  const services = createTestServices();
  const { View, Line, Marker, handle } = services.map;
  const handleCommit = jest.fn();
  services.geoApi.planRoutes.mockResolvedValue([
    buildCornerRoute(L_CORNERS, { vertexSpacingM: 2 }),
  ]);
  render(
    <Profiler id="App" onRender={handleCommit}>
      <App services={services} />
    </Profiler>,
  );
  await advanceTime();
  await openRouteOptions();
  await pressControl('Start');
  await sendFix(services, [0, 150]);
  await emitEvent(services.events.heading, 0);
  expect(mockHandleCoveredCommit).toHaveBeenCalled();

  const mapFunctions = [View, Line, Marker, handle.moveCamera];
  [handleCommit, mockHandleCoveredCommit, ...mapFunctions].forEach(mock => mock.mockClear());
  const countWork = () => ({
    commitCount: handleCommit.mock.calls.length,
    mapCallCount: mapFunctions.flatMap(({ mock }) => mock.calls).length,
  });
  return { services, countWork };
}

test('a filtered fix causes no render and no map call', async () => {
  const { services, countWork } = await startCounting();

  await sendFix(services, [0, 154]);

  expect(countWork()).toEqual({ commitCount: 0, mapCallCount: 0 });
});

test('a heading change under 15° causes no render and no map call', async () => {
  const { services, countWork } = await startCounting();

  await emitEvent(services.events.heading, 14);
  await emitEvent(services.events.heading, 346);

  expect(countWork()).toEqual({ commitCount: 0, mapCallCount: 0 });
});

test('a heading change of 20° moves only the five dots', async () => {
  const { services, countWork } = await startCounting();

  await emitEvent(services.events.heading, 20);

  expect(countWork()).toEqual({ commitCount: 1, mapCallCount: 5 });
});

test('an accepted fix causes one commit, also with a recenter or a new step', async () => {
  const { services, countWork } = await startCounting();
  // prettier-ignore
  const offsets = sampleOffsets([[0, 160], [0, 300], [60, 300]], 10);

  for (const offset of offsets) {
    await sendFix(services, offset);
  }

  expect(services.map.handle.moveCamera).toHaveBeenCalled();
  expect(countWork().commitCount).toBe(offsets.length);
});

test('accepted fixes render neither the map view nor the whole polyline again', async () => {
  const { services } = await startCounting();

  await walk(services, [0, 156], [0, 300], [60, 300]);

  const pointCounts = services.map.Line.mock.calls.map(([{ points }]) => points.length);
  expect(pointCounts).not.toEqual([]);
  expect(Math.max(...pointCounts)).toBeLessThanOrEqual(CHUNK_SEGMENT_COUNT + 2);
  expect(services.map.View).not.toHaveBeenCalled();
});

test('the screens under Navigation do not render', async () => {
  const { services } = await startCounting();

  await walk(services, [0, 156], [0, 300], [60, 300]);
  await emitEvent(services.events.heading, 90);

  expect(mockHandleCoveredCommit).not.toHaveBeenCalled();
});

test('a walk to the destination in the background causes no render and no map call', async () => {
  const { services, countWork } = await startCounting();

  act(() => services.events.foreground.emit(false));
  await walk(services, [0, 156], [0, 300], [200, 300]);

  expect(countWork()).toEqual({ commitCount: 0, mapCallCount: 0 });
});
