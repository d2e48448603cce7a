export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
export { SheetPanel, Swipeable } from './draggable';
