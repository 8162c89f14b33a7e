import { runStepsAsync } from '@/services/importExport/runStepsAsync';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('runs pending timers between slow steps', async () => {
  const events: string[] = [];
  function* runSlowSteps() {
    jest.advanceTimersByTime(100);
    setTimeout(() => events.push('timer'), 0);
    yield 0.5;
    events.push('last step');
  }

  const runPromise = runStepsAsync(runSlowSteps(), (progress) =>
    events.push(`progress ${progress}`),
  );
  await jest.runAllTimersAsync();
  await runPromise;

  expect(events).toEqual(['progress 0.5', 'timer', 'last step']);
});
