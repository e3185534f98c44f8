import { t } from 'i18next';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { useSettings } from '@/data/settings';
import { whenActive } from '@/device/app-state';
import { authenticate, canAuthenticate } from '@/device/authentication';
import { mustLock, type Moment } from '@/domain/lock';
import { saveSettings } from '@/features/settings/save-settings';
import { toast } from '@/ui/toast';

interface Lock {
  /** The owner has passed a prompt, and has not been away for too long since. */
  verified: boolean;
  onShow: boolean;
  leftAt?: Moment;
}

export const useLock = create<Lock>(() => ({ verified: false, onShow: true }));

const now = (): Moment => ({ wall: Date.now(), monotonic: performance.now() });

/** Returns the function that stops watching, which also locks. */
export function watchAbsences(): () => void {
  // An open prompt does not stop the timer: the user can walk away from one.
  const listener = AppState.addEventListener('change', (state) =>
    useLock.setState(({ verified, leftAt }) => {
      // iOS is only `inactive` behind a prompt or Control Centre.
      if (state !== 'active')
        return { onShow: false, leftAt: leftAt ?? (state === 'background' ? now() : undefined) };
      const expired = leftAt && mustLock(leftAt, now(), useSettings.getState().lockGraceSec);
      // One change, so that no frame is drawn between lifting the cover and locking.
      return { onShow: true, leftAt: undefined, verified: verified && !expired };
    }),
  );
  return () => {
    listener.remove();
    useLock.setState(useLock.getInitialState(), true);
  };
}

function markVerified() {
  // Android's passcode screen puts the app in the background, and the time spent on it does not count.
  useLock.setState(({ leftAt }) => ({ verified: true, leftAt: leftAt && now() }));
}

async function askOwner(message: string, enrol = false): Promise<'passed' | 'failed' | 'no-passcode'> {
  try {
    await whenActive();
    if (!(await canAuthenticate())) return 'no-passcode';
    return (await authenticate({ message, cancel: t('common.cancel'), enrol })) ? 'passed' : 'failed';
  } catch {
    return 'failed';
  }
}

/** Resolves false if the app stays locked. With no passcode no prompt could ever pass, so it opens and warns. */
export async function unlock(): Promise<boolean> {
  const answer = await askOwner(t('privacy.lock.unlockPrompt'));
  if (answer === 'failed') return false;
  markVerified();
  if (answer === 'no-passcode') toast(t('privacy.lock.passcodeRemoved'));
  return true;
}

export async function turnLock(on: boolean): Promise<void> {
  const answer = await askOwner(t(on ? 'privacy.lock.turnOnPrompt' : 'privacy.lock.turnOffPrompt'), on);
  if (answer === 'failed') return toast(t('privacy.lock.unchanged'));
  if (answer === 'no-passcode' && on) return toast(t('privacy.lock.needsPasscode'));
  markVerified();
  await saveSettings({ lockEnabled: on });
}

/** For the system's own sheets, which would open above the lock screen. */
export function whenUnlocked(): Promise<void> {
  return new Promise((resolve) => {
    const stop = useLock.subscribe(check);
    function check({ verified, onShow }: Lock) {
      if (!onShow || (useSettings.getState().lockEnabled && !verified)) return;
      stop();
      resolve();
    }
    check(useLock.getState());
  });
}
