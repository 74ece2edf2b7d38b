import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../support/createTestServices';
import { advanceTime, pressControl } from '../support/renderApp';
import { closeApp, createServicesWithRoutes, renderSavedRoutes } from './savedRouteSupport';

jest.useFakeTimers();

const renderWithRoute = () => renderSavedRoutes(createServicesWithRoutes(['Commute']));
const queryCard = name => screen.queryByRole('button', { name: new RegExp(`^${name}, `) });

/** Jest has no layout, so Swipeable never enables pointer events; `click` activates the action. */
function swipeAndActivateDelete(name) {
  fireEvent(queryCard(name), 'swipeableOpenStartDrag');
  fireEvent(screen.getByRole('button', { name: `Delete ${name}` }), 'click');
}

test('acceptance check 1: a fresh install shows the hint', async () => {
  await renderSavedRoutes();

  expect(screen.getByText('Save a route from its details page.')).toBeOnTheScreen();
});

test('the empty list leads to Search', async () => {
  await renderSavedRoutes();

  await pressControl('Find a place');

  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

test('a card gives the name, mode, distance and date', async () => {
  await renderWithRoute();

  expect(queryCard('Commute')).toHaveAccessibleName('Commute, Walk, 500 m, 10 Jan 2027');
});

test('only the first rows of 200 routes are mounted', async () => {
  const names = Array.from({ length: 200 }, (_, index) => `Route ${index}`);

  await renderSavedRoutes(createServicesWithRoutes(names));

  expect(screen.getAllByText(/^Route \d+$/).length).toBeLessThanOrEqual(20);
});

describe('deleting', () => {
  test('acceptance check 11: a swiped and confirmed route stays deleted after a restart', async () => {
    const { services } = await renderSavedRoutes(createServicesWithRoutes(['Commute', 'Park']));

    swipeAndActivateDelete('Commute');
    fireEvent.press(screen.getByLabelText('Delete'));
    await advanceTime();
    expect(queryCard('Commute')).toBeNull();
    await renderSavedRoutes(closeApp(services));

    expect(queryCard('Commute')).toBeNull();
    expect(queryCard('Park')).toBeOnTheScreen();
  });

  test('the swipe action is hidden from screen readers until the swipe', async () => {
    await renderWithRoute();

    expect(screen.queryByRole('button', { name: 'Delete Commute' })).toBeNull();
  });

  test('the menu deletes without a swipe', async () => {
    await renderWithRoute();

    await pressControl('More actions for Commute');
    await pressControl('Delete');
    await pressControl('Delete');

    expect(screen.getByText('No saved routes')).toBeOnTheScreen();
  });

  test('Cancel keeps the route', async () => {
    await renderWithRoute();

    swipeAndActivateDelete('Commute');
    await pressControl('Cancel');

    expect(queryCard('Commute')).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  async function typeName(name) {
    const app = await renderWithRoute();
    await pressControl('More actions for Commute');
    await pressControl('Rename');
    fireEvent.changeText(screen.getByLabelText('Name'), name);
    return app;
  }

  test('shows the trimmed name in the list', async () => {
    await typeName('  Morning coffee ');

    await pressControl('Save');

    expect(queryCard('Morning coffee')).toBeOnTheScreen();
    expect(screen.getByText('Route renamed')).toBeOnTheScreen();
  });

  test.each([
    ['a blank name', '  ', 'Enter a name.'],
    ['61 characters', 'x'.repeat(61), 'Use 60 characters or fewer.'],
  ])('refuses %s beside the field', async (_description, name, expectedMessage) => {
    await typeName(name);

    fireEvent(screen.getByLabelText('Name'), 'submitEditing');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('keeps the typed name when the back button is pressed by mistake', async () => {
    await typeName('Morning coffee');

    fireEvent(screen.getByLabelText('Name'), 'requestClose');
    await pressControl('Keep Editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Morning coffee');
  });

  test('a failed write shows a notice whose Retry stores the name', async () => {
    const { services } = await typeName('Morning coffee');
    services.keyValueStorage.setItem.mockRejectedValueOnce(new Error('disk full'));
    await pressControl('Save');
    expect(screen.getByText('Changes not saved')).toBeOnTheScreen();

    await pressControl('Retry');
    await renderSavedRoutes(closeApp(services));

    expect(queryCard('Morning coffee')).toBeOnTheScreen();
  });
});

test('a failed read shows a notice whose Retry loads the routes', async () => {
  const services = createServicesWithRoutes(['Commute']);
  services.keyValueStorage.getItem.mockRejectedValue(new Error('disk I/O error'));
  await renderSavedRoutes(services);
  expect(screen.getByText('Couldn’t load your routes')).toBeOnTheScreen();
  services.keyValueStorage.getItem.mockImplementation(
    createTestServices(services).keyValueStorage.getItem,
  );

  await pressControl('Retry');

  expect(queryCard('Commute')).toBeOnTheScreen();
  expect(screen.queryByText('Couldn’t load your routes')).toBeNull();
});
