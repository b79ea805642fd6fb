export const browserNetworkMonitor = {
  onConnectionChange(listener) {
    const reportConnection = () => listener(navigator.onLine);
    window.addEventListener('online', reportConnection);
    window.addEventListener('offline', reportConnection);
    reportConnection();
  },
};
