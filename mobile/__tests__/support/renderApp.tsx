import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import { launchApp } from '../../src/store/launchApp';
import { createTestServices } from './createTestServices';

/** Runs timers and pending promises. The test file calls `jest.useFakeTimers()`. */
export async function advanceTime(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderApp(services = createTestServices()) {
  render(<App services={services} />);
  await advanceTime();
  return { services, store: launchApp(services).store };
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

/** Delivers a value from one of `services.events`. */
export async function emitEvent(source, value) {
  act(() => source.emit(value));
  await advanceTime();
}

export async function typeQuery(text) {
  fireEvent.changeText(screen.getByRole('searchbox'), text);
  await advanceTime(400);
  await advanceTime();
}

/** Goes from the Map to Place Detail for buildPlace(). */
export async function openPlaceDetail() {
  await pressControl(/^Where to/);
  await typeQuery('linden');
  await pressControl(/^Café Linden, /);
}

export async function openRouteOptions() {
  await openPlaceDetail();
  await pressControl('Directions');
}
