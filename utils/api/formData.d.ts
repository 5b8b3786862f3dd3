/** React Native's FormData also takes a local file, which the DOM's type does not describe. */
interface FormData {
  append(name: string, file: { uri: string; name: string; type: string }): void;
}
