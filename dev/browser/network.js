export const network = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};

/** Returns a WebSocket that closes when offline, which Chromium's offline mode does not do. */
export function createWebSocket(url) {
  const socket = new WebSocket(url);
  const unsubscribe = network.subscribe((isOnline) => {
    if (!isOnline) socket.close();
  });
  socket.addEventListener('close', unsubscribe);
  return socket;
}
