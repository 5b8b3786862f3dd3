import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

declare function CanvasKitInit(): Promise<unknown>;

// BottomSheetTextInput calls this function, which react-native-web has under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// A multiline TextInput grows with its text on a phone; a textarea does so only when told to.
const style = document.createElement('style');
style.textContent = 'textarea { field-sizing: content; }';
document.head.append(style);

// Skia reads the CanvasKit global when it is imported, so the app is required only after that.
const script = document.createElement('script');
script.src = '/canvaskit/canvaskit.js';
script.onload = async () => {
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
  registerRootComponent(require('./PreviewApp').PreviewApp);
};
document.head.append(script);
