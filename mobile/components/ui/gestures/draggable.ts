export { default as Swipeable } from 'react-native-gesture-handler/ReanimatedSwipeable';
export { DraggablePanel as SheetPanel } from './DraggablePanel';
export { GestureArea } from './GestureArea';
