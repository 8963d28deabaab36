// BottomSheetTextInput throws on blur in a browser, which manages its own keyboard anyway.
export { TextInput as SheetTextInput } from 'react-native';
