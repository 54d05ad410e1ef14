import { rethrowUnexpectedError } from '@hopword/client';

const ALARM_NAME = 'sync';
const SYNC_INTERVAL_MINUTES = 5;

/** Periodically sends queued visits and pulls changes, so that the cache is recent in an outage. */
export function scheduleSync({ browser, account }) {
  async function synchronize() {
    const session = await account.getSession();
    if (!session) return;
    await session.flushVisits();
    const { hasChanges } = await session.checkForChanges();
    if (hasChanges) await session.pullLibrary();
  }

  async function ensureAlarm() {
    // Creating an alarm that exists would restart its period.
    if (await browser.alarms.get(ALARM_NAME)) return;
    await browser.alarms.create(ALARM_NAME, { periodInMinutes: SYNC_INTERVAL_MINUTES });
  }

  browser.alarms.onAlarm.addListener(() => synchronize().catch(rethrowUnexpectedError));
  browser.runtime.onStartup.addListener(ensureAlarm);
  ensureAlarm();
}
