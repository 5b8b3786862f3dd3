import { act, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { advanceTime, setAppState } from '@/__tests__/support';
import { voiceLanguageSelected } from '@/redux/preferencesSlice';

import {
  fireMicrophoneEvent,
  getField,
  holdMicrophone,
  releaseMicrophone,
  renderVoiceField,
} from './voiceHarness';

describe('while the microphone is held', () => {
  test('each interim result replaces the last in the field', async () => {
    const { recognizer } = await renderVoiceField();
    await holdMicrophone();

    act(() => recognizer.emitResult('sign over', false));
    act(() => recognizer.emitResult('sign Ava in', false));

    expect(getField()).toHaveDisplayValue('sign Ava in');
    expect(screen.getByText("Listening. Let go when you're done")).toBeOnTheScreen();
  });

  test('segments accumulate across a pause', async () => {
    const { recognizer } = await renderVoiceField();
    await holdMicrophone();

    act(() => recognizer.emitResult('wet nappy for everyone', true));
    act(() => recognizer.emitResult(' except Leo', false));

    expect(getField()).toHaveDisplayValue('wet nappy for everyone except Leo');
  });

  test('a recogniser that ends at a pause is started again', async () => {
    const { recognizer } = await renderVoiceField();
    await holdMicrophone();

    act(() => recognizer.emitResult('wet nappy for everyone', true));
    await act(async () => recognizer.emitEnd());
    act(() => recognizer.emitResult('except Leo', true));

    expect(getField()).toHaveDisplayValue('wet nappy for everyone except Leo');
  });

  test('dictation is appended to typed text', async () => {
    const { recognizer } = await renderVoiceField({ initialText: 'Noah had' });
    await holdMicrophone();

    act(() => recognizer.emitResult('120 mils', true));

    expect(getField()).toHaveDisplayValue('Noah had 120 mils');
  });

  test("the recogniser gets Australian English and the centre's names", async () => {
    const { recognizer } = await renderVoiceField();

    await holdMicrophone();

    expect(recognizer.activeOptions).toMatchObject({
      language: 'en-AU',
      contextualStrings: ['Ava Thompson', 'Possums'],
    });
  });

  test('the recogniser gets the language chosen in Settings', async () => {
    const { recognizer, store } = await renderVoiceField();
    act(() => void store.dispatch(voiceLanguageSelected('en-IN')));

    await holdMicrophone();

    expect(recognizer.activeOptions.language).toBe('en-IN');
  });

  test('an interruption keeps what was heard', async () => {
    const { recognizer } = await renderVoiceField();
    await holdMicrophone();

    act(() => recognizer.emitResult('wet nappy for', false));
    act(() => recognizer.emitEnd('interrupted'));

    expect(getField()).toHaveDisplayValue('wet nappy for');
    expect(screen.getByText(/Listening was interrupted/)).toBeOnTheScreen();
  });

  test('going to the background stops the recogniser', async () => {
    const { recognizer } = await renderVoiceField();
    await holdMicrophone();

    await setAppState('background');

    expect(recognizer.activeOptions).toBeNull();
  });

  test('unmounting stops the recogniser', async () => {
    const { recognizer } = await renderVoiceField();
    await holdMicrophone();

    screen.unmount();

    expect(recognizer.activeOptions).toBeNull();
  });
});

describe('on release', () => {
  test('a final result that arrives late still corrects the field', async () => {
    const { recognizer } = await renderVoiceField();
    recognizer.stop = jest.fn();
    await holdMicrophone();
    act(() => recognizer.emitResult('Leo is a', false));

    await releaseMicrophone();
    act(() => recognizer.emitResult('Leo is asleep', true));

    expect(getField()).toHaveDisplayValue('Leo is asleep');
  });

  test('a recogniser that never ends is aborted', async () => {
    const { recognizer } = await renderVoiceField();
    recognizer.stop = jest.fn();
    await holdMicrophone();

    await releaseMicrophone();
    await advanceTime(20_000);

    expect(recognizer.activeOptions).toBeNull();
  });

  test('silence is reported', async () => {
    await renderVoiceField();
    await holdMicrophone();

    await releaseMicrophone();

    expect(screen.getByText(/I didn't hear anything/)).toBeOnTheScreen();
  });

  test('a very short press explains how to hold', async () => {
    await renderVoiceField();
    const pressTime = Date.now();
    await holdMicrophone(0);
    jest.setSystemTime(pressTime + 50);

    await releaseMicrophone();

    expect(screen.getByText('Hold the microphone while you speak.')).toBeOnTheScreen();
  });

  test('a recogniser that was still starting does not keep listening', async () => {
    const { recognizer } = await renderVoiceField();
    recognizer.getPermission = () => new Promise((resolve) => setTimeout(resolve, 5000, 'granted'));
    await holdMicrophone(0);

    await releaseMicrophone();
    await advanceTime(5000);

    expect(recognizer.activeOptions).toBeNull();
  });
});

describe('permission', () => {
  test('the press that shows the system prompt does not listen', async () => {
    const { recognizer } = await renderVoiceField();
    recognizer.permission = 'undetermined';

    await holdMicrophone();

    expect(recognizer.activeOptions).toBeNull();
    expect(screen.getByText(/All set/)).toBeOnTheScreen();
  });

  test('a denied microphone offers the system settings', async () => {
    const { recognizer } = await renderVoiceField();
    recognizer.permission = 'denied';
    await holdMicrophone();

    await userEvent.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('typing works with a denied microphone', async () => {
    const { recognizer } = await renderVoiceField();
    recognizer.permission = 'denied';
    await holdMicrophone();

    await userEvent.type(getField(), 'ratios');

    expect(getField()).toHaveDisplayValue('ratios');
  });
});

test.each([
  ['VoiceOver', 'accessibilityTap'],
  ['TalkBack', 'accessibilityAction'],
])('a %s user taps to start and taps to stop', async (_screenReader, eventName) => {
  const { recognizer } = await renderVoiceField();

  await fireMicrophoneEvent(eventName);
  expect(recognizer.activeOptions).not.toBeNull();

  await fireMicrophoneEvent(eventName);
  expect(recognizer.activeOptions).toBeNull();
});
