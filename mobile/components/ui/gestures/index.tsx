export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler';
export { GestureArea, SheetPanel, Swipeable } from './draggable';
