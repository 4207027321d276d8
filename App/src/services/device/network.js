import NetInfo from '@react-native-community/netinfo';

// The default reachability probe polls a Google server, which would disclose the user's address.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /**
   * Calls `listener(isOnline)` with the current state and after each change of connection, such as
   * a switch of interface or a captive portal login on Android. Returns the unsubscribe function.
   */
  subscribe(listener) {
    let previousConnection;
    return NetInfo.addEventListener(({ type, isConnected, isInternetReachable }) => {
      // NetInfo also reports signal strength, which is no reason to retry a request.
      const connection = [type, isConnected, isInternetReachable].join();
      if (connection === previousConnection) return;
      previousConnection = connection;
      listener(isConnected !== false);
    });
  },
};
