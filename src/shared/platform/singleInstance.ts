/** A phone runs the screens and the background tasks in one JavaScript runtime. */
export async function claimStorage(): Promise<boolean> {
  return true;
}
