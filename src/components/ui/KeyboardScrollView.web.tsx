// A browser avoids its keyboard by itself, and `keyboardDismissMode` there blurs on any scroll.
export { ScrollView as KeyboardScrollView } from 'react-native';
