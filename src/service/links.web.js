export const canShareLink = Boolean(navigator.share);

export async function shareLink(url) {
  try {
    await navigator.share({ url });
  } catch (error) {
    // AbortError means that the user dismissed the share sheet.
    if (error.name !== 'AbortError') throw error;
  }
}
