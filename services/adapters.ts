import type { ComponentType } from 'react';

import type { IsoDate } from '@/domain/calendar';

import type { Billing } from './billing/billing';
import type { Reminders } from './reminders/reminders';

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  recordError(error: Error): void;
}

export interface CsvFile {
  fileName: string;
  content: string;
}

export interface FileSharing {
  shareCsv(file: CsvFile): Promise<void>;
}

/** A date picker is mounted while it is open, and calls exactly one of its callbacks. */
export interface DatePickerProps {
  title: string;
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  onConfirm: (date: IsoDate) => void;
  onCancel: () => void;
}

export type PositionResult =
  | { status: 'granted'; lat: number; lon: number }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface Location {
  /** Asks for permission if it has not been decided yet. */
  getPosition(): Promise<PositionResult>;
}

/** Everything that cannot run everywhere. An entry point chooses the implementations. */
export interface Adapters {
  /** Without a trailing slash. */
  apiBaseUrl: string;
  fetch: typeof fetch;
  createWebSocket: (url: string) => WebSocket;
  clock: Clock;
  tokenStore: TokenStore;
  billing: Billing;
  crashReporter: CrashReporter;
  fileSharing: FileSharing;
  DatePicker: ComponentType<DatePickerProps>;
  location: Location;
  reminders: Reminders;
}
