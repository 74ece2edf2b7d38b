import { createObservable } from '../../preview/observable';

test('watch reports the current value, then each change of its key only', () => {
  const observable = createObservable({ isOffline: false, fontScale: 1 });
  const handleValue = jest.fn();

  observable.watch('isOffline', handleValue);
  observable.update({ fontScale: 2 });
  observable.update({ isOffline: true });

  expect(handleValue.mock.calls).toEqual([[false], [true]]);
});

test('watch reports nothing after it is unsubscribed', () => {
  const observable = createObservable({ isOffline: false });
  const handleValue = jest.fn();

  const unsubscribe = observable.watch('isOffline', handleValue);
  unsubscribe();
  observable.update({ isOffline: true });

  expect(handleValue.mock.calls).toEqual([[false]]);
});
