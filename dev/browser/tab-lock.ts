import { showNotice } from './notice-dialog';

/** After a reload, the previous page can hold the lock for a moment. */
const NOTICE_DELAY_MS = 1_000;

/** Resolves once this is the only tab of its origin that runs the app, because only one tab can open the SQLite file. */
export function acquireTabLock(): Promise<void> {
  let notice: HTMLDialogElement | undefined;
  const noticeTimer = setTimeout(() => {
    notice = showNotice({
      title: 'Stammweg is open in another tab',
      message:
        'Close the other tab and Stammweg continues here. To work as two people at once, open another of the addresses that "npm run dev" printed.',
    });
  }, NOTICE_DELAY_MS);

  return new Promise((resolve) => {
    void navigator.locks.request('stammweg-database', () => {
      clearTimeout(noticeTimer);
      notice?.close();
      resolve();
      // The browser holds the lock until this promise settles or the tab closes.
      return new Promise(() => undefined);
    });
  });
}
