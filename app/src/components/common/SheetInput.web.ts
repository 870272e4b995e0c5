// BottomSheetTextInput throws on blur in a browser, which needs no keyboard handling anyway.
export { TextInput as SheetInput } from 'react-native';
