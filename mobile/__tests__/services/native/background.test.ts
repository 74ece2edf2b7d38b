import './mockLibraries';
import BackgroundActions from 'react-native-background-actions';
import { checkMultiple, PERMISSIONS, requestNotifications } from 'react-native-permissions';
import {
  createBackgroundService,
  SERVICE_START_TIMEOUT_MS,
} from '../../../src/services/native/background';
import { flushPromises, setPlatform } from './platforms';

const FIRST_TURN = { title: 'Turn left', text: '120 m' };
const SECOND_TURN = { title: 'Turn right', text: '40 m' };

describe('on android', () => {
  let background;
  const runHeadlessTask = () => BackgroundActions.start.mock.lastCall[0]();

  async function startService() {
    const started = background.start(FIRST_TURN);
    await flushPromises();
    runHeadlessTask();
    await started;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    setPlatform('android');
    let isRunning = false;
    BackgroundActions.start.mockImplementation(async () => (isRunning = true));
    BackgroundActions.stop.mockImplementation(async () => (isRunning = false));
    BackgroundActions.isRunning.mockImplementation(() => isRunning);
    background = createBackgroundService();
  });

  test('starts a foreground service of type location', async () => {
    await startService();

    expect(BackgroundActions.start).toHaveBeenCalledWith(expect.any(Function), {
      taskName: 'Guidance',
      taskTitle: 'Navigation',
      taskDesc: 'Shows the next turn while you navigate',
      taskIcon: { name: 'ic_notification', type: 'drawable' },
      color: '#00707A',
      foregroundServiceType: ['location'],
    });
  });

  test('keeps the headless task pending, so that timers run in the background', async () => {
    const onTaskSettled = jest.fn();
    await startService();

    runHeadlessTask().finally(onTaskSettled);
    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(onTaskSettled).not.toHaveBeenCalled();
  });

  test('shows the next turn in the notification', async () => {
    await startService();

    await background.updateNotification(SECOND_TURN);

    expect(BackgroundActions.updateNotification).toHaveBeenLastCalledWith({
      taskTitle: 'Turn right',
      taskDesc: '40 m',
    });
  });

  test('posts the notification again after the permission prompt', async () => {
    let answerPrompt;
    requestNotifications.mockReturnValueOnce(new Promise(resolve => (answerPrompt = resolve)));
    const started = startService();
    await flushPromises();
    await flushPromises();
    BackgroundActions.updateNotification.mockClear();

    answerPrompt({ status: 'granted' });
    await started;

    expect(BackgroundActions.updateNotification.mock.calls).toEqual([
      [{ taskTitle: 'Turn left', taskDesc: '120 m' }],
    ]);
  });

  test('defers a stop until the service is in the foreground', async () => {
    void background.start(FIRST_TURN);
    const stopped = background.stop();
    await flushPromises();
    expect(BackgroundActions.stop).not.toHaveBeenCalled();

    runHeadlessTask();
    await stopped;

    expect(BackgroundActions.stop).toHaveBeenCalledTimes(1);
  });

  test('posts no notification after a stop', async () => {
    await startService();
    BackgroundActions.updateNotification.mockClear();

    void background.stop();
    await background.updateNotification(SECOND_TURN);

    expect(BackgroundActions.updateNotification).not.toHaveBeenCalled();
  });

  test('does not restart a running service', async () => {
    await startService();

    await background.start(SECOND_TURN);

    expect(BackgroundActions.start).toHaveBeenCalledTimes(1);
  });

  test('starts no service without the location permission', async () => {
    checkMultiple.mockResolvedValueOnce({ [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION]: 'denied' });

    await background.start(FIRST_TURN);

    expect(BackgroundActions.start).not.toHaveBeenCalled();
  });

  test('still stops after a start that timed out', async () => {
    const startResult = background.start(FIRST_TURN).catch(error => error.message);
    const stopped = background.stop();

    await jest.advanceTimersByTimeAsync(SERVICE_START_TIMEOUT_MS);
    await stopped;

    expect(await startResult).toMatch(/timed out/);
    expect(BackgroundActions.stop).toHaveBeenCalledTimes(1);
  });
});

describe('on ios', () => {
  test('starts no background task and requests no notification permission', async () => {
    setPlatform('ios');

    await createBackgroundService().start(FIRST_TURN);

    expect(BackgroundActions.start).not.toHaveBeenCalled();
    expect(requestNotifications).not.toHaveBeenCalled();
  });
});
