/** Many desktop browsers have no share sheet. */
export async function shareText(title: string, text: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return 'copied';
  }
  await navigator.share({ title, text }).catch((error: DOMException) => {
    const wasClosed = error.name === 'AbortError';
    if (!wasClosed) throw error;
  });
  return 'shared';
}

export async function sharePhoto(uri: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}
