import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Modal, Platform } from 'react-native';

import { AppError } from '@/core/errors';
import { useNavigate } from '@/hooks/use-navigate';

import { renderScreen } from '../../dev/testing/render-screen';
import { Button } from './button';
import { Dialog } from './dialog';
import { Menu } from './menu';
import { PromptDialog } from './prompt-dialog';
import { ScreenHeader } from './screen-header';
import { SegmentedControl } from './segmented-control';
import { Slider } from './slider';

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('a button ignores presses until its promise settles', async () => {
  let resolveSave = () => {};
  const saveVideo = jest.fn(() => new Promise<void>((resolve) => (resolveSave = resolve)));
  await renderScreen(() => <Button label="Save" onPress={saveVideo} />);
  pressButton('Save');
  pressButton('Save');
  expect(saveVideo).toHaveBeenCalledTimes(1);
  await act(async () => resolveSave());
  expect(screen.getByRole('button', { name: 'Save' })).not.toBeBusy();
});

test('a double tap pushes one screen', async () => {
  const { getUrl } = await renderScreen(function HomeScreen() {
    const { push } = useNavigate();
    return <Button label="Open" onPress={() => [push('/settings'), push('/settings')]} />;
  });
  pressButton('Open');
  expect(getUrl()).toBe('/settings');
  act(() => router.back());
  expect(getUrl()).toBe('/');
});

test('Close opens the fallback route when there is no previous screen', async () => {
  const { getUrl } = await renderScreen(() => <ScreenHeader fallbackHref="/settings" />, {
    route: 'paywall',
  });
  pressButton('Close');
  expect(getUrl()).toBe('/settings');
});

test("Back runs the header's onDismiss on Android", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onDismiss = jest.fn();
  await renderScreen(() => <ScreenHeader onDismiss={onDismiss} />);
  act(() => addListener.mock.calls.forEach(([, listener]) => listener()));
  expect(onDismiss).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('the system back gesture asks before it drops typed text', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener').mockClear();
  const { getUrl } = await renderScreen(() => <ScreenHeader unsavedInput="text" />, {
    route: 'account',
    url: '/',
  });
  act(() => router.push('/account'));
  function triggerSystemBack(): void {
    if (Platform.OS === 'android') addListener.mock.calls.findLast(([, listener]) => listener());
    else
      screen
        .UNSAFE_getAllByProps({ preventNativeDismiss: true })
        .at(-1)!
        .props.onNativeDismissCancelled({ nativeEvent: { dismissCount: 1 } });
  }
  act(triggerSystemBack);
  pressButton('Keep editing');
  expect(getUrl()).toBe('/account');
  act(triggerSystemBack);
  pressButton('Discard');
  expect(getUrl()).toBe('/');
});

test('Back in a prompt asks first only when the text has changed', async () => {
  const onClose = jest.fn();
  await renderScreen(() => (
    <PromptDialog title="Rename" label="Name" onSubmit={jest.fn()} onClose={onClose} />
  ));
  const pressBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  pressBack();
  expect(onClose).toHaveBeenCalledTimes(1);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Park days');
  pressBack();
  pressButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Park days');
  pressBack();
  pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(2);
});

test('a locked segment reports the press and keeps the value', async () => {
  const handlers = { onChange: jest.fn(), onLockedPress: jest.fn() };
  const options = [
    { value: 1080, label: '1080p' },
    { value: 2160, label: '4K', isLocked: true },
  ];
  await renderScreen(() => (
    <SegmentedControl label="Resolution" options={options} value={1080} {...handlers} />
  ));
  fireEvent.press(screen.getByRole('radio', { name: '4K, locked' }));
  expect(handlers.onLockedPress).toHaveBeenCalledWith(2160);
  expect(handlers.onChange).not.toHaveBeenCalled();
});

test('a screen reader adjusts a slider within its range', async () => {
  const onCommit = jest.fn();
  await renderScreen(() => (
    <Slider label="Bitrate" value={49} range={{ min: 4, max: 50 }} step={1} onCommit={onCommit} />
  ));
  for (const actionName of ['increment', 'decrement']) {
    fireEvent(screen.getByLabelText('Bitrate'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
  expect(onCommit.mock.calls).toEqual([[50], [47]]);
});

test('a menu closes and then runs the selected item once', async () => {
  const onPress = jest.fn();
  await renderScreen(() => (
    <Menu
      items={[{ label: 'Rename', icon: 'edit', onPress }]}
      renderTrigger={(openMenu) => <Button label="More" onPress={openMenu} />}
    />
  ));
  pressButton('More');
  fireEvent.press(screen.getByRole('menuitem', { name: 'Rename' }));
  expect(screen.queryByRole('menuitem')).toBeNull();
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a prompt keeps the text and explains a failed submission', async () => {
  const onSubmit = jest.fn().mockRejectedValue(new AppError('storageFull', 'quota exceeded'));
  const onClose = jest.fn();
  await renderScreen(() => (
    <PromptDialog title="Rename" label="Name" onSubmit={onSubmit} onClose={onClose} />
  ));
  fireEvent.changeText(screen.getByLabelText('Name'), ' Park days ');
  pressButton('Save');
  expect(await screen.findByText(/Not enough space/)).toBeVisible();
  expect(onSubmit).toHaveBeenCalledWith('Park days');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(' Park days ');
  expect(onClose).not.toHaveBeenCalled();
});

test('a toast shows once, in front of an open dialog', async () => {
  const { stores } = await renderScreen(() => <Dialog title="Send" onClose={jest.fn()} />);
  act(() => stores.toasts.getState().showToast('Saved'));
  expect(screen.getAllByText('Saved')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeVisible();
});
