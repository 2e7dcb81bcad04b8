import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { AppError } from '@/core/errors';

import { createTestApp } from '../../../dev/testing/create-test-app';
import { pressControl } from '../../../dev/testing/press-control';
import { renderScreen } from '../../../dev/testing/render-screen';
import { createScriptedChatServices } from '../../../dev/testing/scripted-chat-services';
import { AccountScreen } from './account-screen';

async function renderAccount(url = '/account') {
  const server = createScriptedChatServices();
  const { getUrl } = await renderScreen(AccountScreen, {
    app: await createTestApp(server.services),
    route: 'account',
    url,
  });
  await act(async () => server.emitValue('user', null));
  return { ...server, ...server.services.chatClient, getUrl };
}

const enterText = (label: string, text: string) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);

test('sign-up validates its fields, asks for a code and a handle, and ends in Chats', async () => {
  const { authService, callFunction, emitSnapshot, getUrl } =
    await renderAccount('/account?intent=signIn');
  await enterText('Email', ' Maya@Example.com');
  await pressControl('Create account');
  await enterText('New password', 'short');
  await pressControl('Create account');
  expect(await screen.findByText('Use 8 to 128 characters.')).toBeVisible();
  await enterText('New password', 'long enough');
  await pressControl('Create account');
  await screen.findByText('Check your email');
  expect(jest.mocked(authService.signUp).mock.calls).toEqual([['maya@example.com', 'long enough']]);
  expect(callFunction.mock.calls).toEqual([['requestSignInCode', { email: 'maya@example.com' }]]);

  await enterText('Code', '123 456');
  callFunction
    .mockRejectedValueOnce(new AppError('chatTimeout', 'no reply'))
    .mockResolvedValueOnce({ customToken: 'token' });
  await pressControl('Confirm');
  await pressControl('Retry');
  await act(async () => emitSnapshot('profile', null));
  await enterText('Handle', '@Maya');
  await pressControl('Save handle');
  expect(callFunction).toHaveBeenLastCalledWith('reserveHandle', { handle: 'maya' });
  await act(async () => emitSnapshot('profile', { handle: 'maya', blockedUsers: [] }));
  expect(getUrl()).toBe('/chats');
});

test('a refused password shows the reason, and a code sets a new one', async () => {
  const { authService, callFunction } = await renderAccount();
  jest
    .mocked(authService.signInWithPassword)
    .mockRejectedValue(new AppError('wrongCredentials', 'INVALID_PASSWORD'));
  await enterText('Email', 'maya@example.com');
  await enterText('Password', 'forgotten');
  await pressControl('Sign in');
  expect(await screen.findByText('That email and password don’t match.')).toBeVisible();

  await pressControl('Forgot password?');
  await pressControl('Send code');
  await enterText('Code', '123456');
  await enterText('New password', 'new password');
  callFunction.mockResolvedValueOnce({ customToken: 'token' });
  await pressControl('Save password');
  expect(callFunction).toHaveBeenLastCalledWith('verifySignInCode', {
    email: 'maya@example.com',
    code: '123456',
    newPassword: 'new password',
  });
  expect(authService.signInWithCustomToken).toHaveBeenCalledWith('token');
});

test('deleting the account needs a confirmation, and signs out', async () => {
  const { callFunction, emitSession } = await renderAccount();
  await act(async () => emitSession());
  await pressControl('Delete account');
  expect(callFunction).not.toHaveBeenCalled();
  callFunction.mockResolvedValueOnce({ storagePaths: [], nextCursor: null });
  await pressControl('Delete');
  expect(callFunction).toHaveBeenLastCalledWith('deleteAccount', {});
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeVisible();
});
