import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBLE_MS = 5000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

let undoBatch: { subject: string; undos: (() => void)[] } | null = null;

export function showToast(text: string, action?: ToastAction): void {
  undoBatch = null;
  Toast.show({
    text1: text,
    props: { action },
    visibilityTime: VISIBLE_MS,
    onHide: () => (undoBatch = null),
  });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Removals of one `subject` that follow each other share a toast, and Undo takes back all. */
export function offerUndo(
  subject: string,
  describe: (count: number) => string,
  undo: () => void,
): void {
  const undos = [undo, ...(undoBatch?.subject === subject ? undoBatch.undos : [])];
  showToast(describe(undos.length), {
    label: 'Undo',
    onPress: () => undos.forEach((takeBack) => takeBack()),
  });
  undoBatch = { subject, undos };
}
