/** The preview's database opens in one tab at a time, so an older tab leaves the app for a newer one. */
export function takeOverFromOtherTabs(): void {
  const channel = new BroadcastChannel('preview-tabs');
  channel.onmessage = () => window.location.assign('/inactive.html');
  channel.postMessage('opened');
}
