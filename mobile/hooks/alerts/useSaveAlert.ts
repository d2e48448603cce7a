import { router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { showToast } from '@/services/toast';
import { saveAlert } from '@/store/alerts/alertActions';
import { checkAlerts } from '@/store/alerts/alertCheck';
import { useAlertStore } from '@/store/alerts/alertStore';
import type { AlertDraft } from '@/utils/alerts/alert';
import { askToNotify } from './useNotifyPermission';
import { usePaywall } from '@/hooks/paywall/usePaywall';

type SavePhase = 'editing' | 'saving' | 'unreadable' | 'saved' | 'saved-silent';

interface AlertSaving {
  phase: SavePhase;
  save: (draft: AlertDraft) => void;
}

/** Saves through the Paywall if need be, asks to notify, then leaves the editor. */
export function useSaveAlert(id: string): AlertSaving {
  const [phase, setPhase] = useState<SavePhase>('editing');
  const [purchased, setPurchased] = useState(false);
  const openPaywall = usePaywall();

  const save = async (draft: AlertDraft): Promise<void> => {
    setPhase('saving');
    const outcome = await saveAlert(id, draft);
    if (outcome === 'saved') {
      setPhase((await askToNotify()) ? 'saved' : 'saved-silent');
    } else if (outcome === 'limit') {
      setPhase('editing');
      openPaywall('alerts', () => {
        setPurchased(true);
        void save(draft);
      });
    } else {
      setPhase(outcome);
    }
  };

  // In an effect, so that the guard on unsaved changes has let go by then.
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused || (phase !== 'saved' && phase !== 'saved-silent')) return;
    // This takes the place of the toast that confirms the purchase.
    showToast(purchased ? 'Premium is on, and your alert is saved' : 'Alert saved');
    // What an edit found for its former criteria is sent only now, or that toast would hide it.
    if (useAlertStore.getState().outbox.length > 0) void checkAlerts();
    // The list is where the banner says that notifications are off.
    if (phase === 'saved' && router.canGoBack()) router.back();
    else router.dismissTo('/alerts');
  }, [phase, focused, purchased]);

  return { phase, save: (draft) => void save(draft) };
}
