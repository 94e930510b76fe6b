/** React Native's `FormData` also takes a file reference. The app's shared code compiles for both. */
interface FormData {
  append(name: string, value: import('../../src/services/types').PickedFile['formDataValue']): void;
}
