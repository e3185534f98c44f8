import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Store } from '@/data/store';
import { currentStore, queryClient } from '@/data/workspace';
import { GatedError } from '@/domain/gating';
import { openPaywall } from '@/features/subscription/gate';
import { toast } from '@/ui/toast';

/**
 * Runs one write at a time, and resolves true if it was stored. A gated write opens the paywall and a failed
 * one says so; either way the form stays as it is. Work that returns `false` has chosen not to write.
 */
export function useWrite() {
  const { t } = useTranslation();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function write(work: (store: Store) => Promise<unknown>): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    try {
      if ((await work(currentStore())) === false) return false;
      void queryClient.invalidateQueries();
      return true;
    } catch (error) {
      if (error instanceof GatedError) openPaywall(error.reason);
      else toast(t('common.saveFailed'));
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { write, busy };
}
