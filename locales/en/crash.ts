import type { crash as source } from '../ja/crash';
import type { Translation } from '../types';

export const crash: Translation<typeof source> = {
  title: 'Something went wrong',
  message: 'This screen couldn’t be shown.\nYour saved simulations are safe.',
  reportNote: 'An error report is sent so that we can fix it.',
  restart: 'Reopen the app',
};
