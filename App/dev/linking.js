/** Gives each screen an address in the preview, so that a reload stays on it. */
export const linking = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Atlas: 'atlas',
          Yunqi: 'yunqi',
          Timing: 'timing',
          Saved: 'saved',
          Settings: 'settings',
        },
      },
      Sources: 'sources',
      Feedback: 'feedback',
    },
  },
};
