import { runRequest } from './errors';

jest.useFakeTimers();

test('a request without a reply fails after 15 seconds and is not sent again', async () => {
  const sendRequest = jest.fn(() => new Promise(() => undefined));
  const handleError = jest.fn();
  runRequest(sendRequest).catch(handleError);
  await jest.advanceTimersByTimeAsync(14_999);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ code: 'chatTimeout' }));
  await jest.runAllTimersAsync();
  expect(sendRequest).toHaveBeenCalledTimes(1);
});
