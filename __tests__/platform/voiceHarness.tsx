import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';

import { advanceTime, renderWithProviders } from '@/__tests__/support';
import { MicrophoneButton } from '@/components/chat/voice/MicrophoneButton';
import { VoiceStatus } from '@/components/chat/voice/VoiceStatus';
import { useVoiceInput } from '@/hooks/useVoiceInput';

function VoiceField({ initialText = '', canTranscribe = false }) {
  const [text, setText] = useState(initialText);
  const contextualStrings = ['Ava Thompson', 'Possums'];
  const voice = useVoiceInput({ text, onChangeText: setText, contextualStrings, canTranscribe });

  return (
    <>
      <VoiceStatus voice={voice} />
      <TextInput aria-label="Message" value={text} onChangeText={setText} />
      <MicrophoneButton voice={voice} />
    </>
  );
}

export async function renderVoiceField(props) {
  const { services, store } = await renderWithProviders(<VoiceField {...props} />);
  return { recognizer: services.speechRecognizer, recorder: services.audioRecorder, store };
}

export function getField() {
  return screen.getByLabelText('Message');
}

export async function fireMicrophoneEvent(eventName) {
  const button = screen.getByRole('button', { name: /Speak|Stop listening/ });
  await act(async () => fireEvent(button, eventName));
}

export async function holdMicrophone(durationMs = 1000) {
  await fireMicrophoneEvent('pressIn');
  await advanceTime(durationMs);
}

export async function releaseMicrophone() {
  await fireMicrophoneEvent('pressOut');
}
