import { Platform, type View } from 'react-native';
import type { Move } from '@/utils/map/viewport';

// These set a style on the node itself, since a render at every frame would cost more than the move.

const asElement = (node: View): HTMLElement => node as unknown as HTMLElement;

export function stretch(node: View | null, { x, y, scale }: Move): void {
  if (!node) return;
  if (Platform.OS === 'web') {
    asElement(node).style.transform = `translate(${x}px, ${y}px) scale(${scale})`;
  } else {
    node.setNativeProps({
      style: { transform: [{ translateX: x }, { translateY: y }, { scale }] },
    });
  }
}

export function place(
  node: View | null,
  box: Record<'left' | 'top' | 'width' | 'height', number>,
): void {
  if (!node) return;
  if (Platform.OS !== 'web') return node.setNativeProps({ style: box });
  for (const [side, px] of Object.entries(box)) asElement(node).style.setProperty(side, `${px}px`);
}
