import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

declare function CanvasKitInit(): Promise<unknown>;

// BottomSheetTextInput calls this function, which react-native-web has under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// Skia reads the CanvasKit global when it is imported, so the app is required only after that.
const script = document.createElement('script');
script.src = '/canvaskit/canvaskit.js';
script.onload = async () => {
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
  registerRootComponent(require('./PreviewApp').PreviewApp);
};
document.head.append(script);
