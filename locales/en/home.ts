import type { home as source } from '../ja/home';
import type { Translation } from '../types';

export const home: Translation<typeof source> = {
  title: 'Home',
  account: 'Account',
  latestDay: {
    yesterday: '%{station} yesterday',
    latest: 'Latest at %{station}',
    againstNormal: '%{difference} °C vs normal',
    mean: 'Mean',
    precipitation: 'Precipitation',
    sunshine: 'Sunshine',
    notObserved: 'Not observed',
    noRecentData: 'No observations have arrived from %{station} yet.',
    offline: 'Saved simulations show their last results.',
  },
  search: { title: 'Weather search', subtitle: 'Past daily values' },
  simulator: { title: 'Accumulation simulator', subtitle: 'Predict a date' },
  savedTitle: 'Saved simulations',
  exportAll: 'Export all as CSV',
  searchPlaceholder: 'Name or station',
  noMatchTitle: 'No matching simulations',
  noMatchMessage: 'Try another name or station.',
  finished: 'Finished (%{count})',
  empty: {
    title: 'No saved simulations yet',
    message: 'Save a run and it updates here every day as new observations arrive.',
    action: 'Start a simulation',
  },
  upload: {
    title: {
      one: 'You saved 1 simulation in the trial',
      other: 'You saved %{count} simulations in the trial',
    },
    message: 'Upload to use them on your other phones too. If you don’t, they stay on this phone.',
    accept: 'Upload',
    decline: 'Keep here',
    done: 'Uploaded to your account',
  },
  sync: {
    unsentTitle: { one: '1 change not sent yet', other: '%{count} changes not sent yet' },
    offline: 'Saved on this phone, and sent as soon as you’re back online.',
    refused:
      'The server didn’t accept a change. It is kept on this phone: edit and save it again, or delete it.',
    limitReached:
      'Your account holds as many simulations as it can. Delete some that you no longer need.',
    listFailedTitle: 'Couldn’t refresh the list',
    storageUnreadable:
      'The data on this phone couldn’t be read, and new changes can’t be kept. Close the app and open it again.',
    storageFull:
      'This phone is out of storage, so changes can’t be kept on it. Please free some space.',
  },
};
