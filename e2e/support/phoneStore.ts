import type {Page} from '@playwright/test';

/** Writes straight into one of AsyncStorage's databases. The app sees it at its next start. */
export async function writeStore(
  page: Page,
  database: string,
  entries: object,
  {replace = false} = {},
) {
  await page.evaluate(
    wanted =>
      new Promise(resolve => {
        const opening = indexedDB.open(wanted.database);
        opening.onsuccess = () => {
          const store = opening.result
            .transaction('entries', 'readwrite')
            .objectStore('entries');
          if (wanted.replace) store.clear();
          for (const [key, value] of Object.entries(wanted.entries))
            store.put(value, key);
          store.transaction.oncomplete = () => resolve(null);
        };
      }),
    {database, entries, replace},
  );
}
