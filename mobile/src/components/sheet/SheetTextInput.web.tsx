// `BottomSheetTextInput` throws on blur under react-native-web, where no keyboard covers the sheet.
export { TextInput as SheetTextInput } from 'react-native';
