import { create } from 'zustand';

export type StorageFault = 'unreadable' | 'unsaved' | 'damaged';

/** By the name that the user knows the data under, such as "bookmarks". */
export const useStorageFaults = create<Record<string, StorageFault | undefined>>(() => ({}));

export function setStorageFault(label: string, fault: StorageFault | undefined): void {
  if (useStorageFaults.getState()[label] !== fault) useStorageFaults.setState({ [label]: fault });
}
