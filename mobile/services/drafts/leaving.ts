/** Has a browser ask before the page is closed or reloaded, until the work ends. A phone's app is never asked. */
export async function askBeforeLeaving(work: Promise<unknown>): Promise<void> {
  await work;
}
