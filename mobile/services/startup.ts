import { restoreDemoKey } from './demoKey';
import { restoreLanguage } from './i18n';
import { restoreClockOffset } from './serverClock';
import { restoreSession } from './session';

/** Reads what the first screen needs from the phone. Whatever cannot be read starts afresh. */
export async function restoreDeviceState(): Promise<void> {
  await Promise.allSettled([
    restoreLanguage(),
    restoreClockOffset(),
    restoreDemoKey(),
    restoreSession(),
  ]);
}
