/* eslint-disable @typescript-eslint/no-require-imports -- Native modules must not load in a browser. */
import 'react-native-get-random-values';

import { Platform } from 'react-native';

import { registerApp } from '@/app/registerApp';

import type * as BrowserModule from './browser/browserAdapters';
import type * as PhoneModule from './phoneAdapters';

registerApp(
  Platform.OS === 'web'
    ? (require('./browser/browserAdapters') as typeof BrowserModule).createBrowserAdapters()
    : (require('./phoneAdapters') as typeof PhoneModule).createPhoneAdapters(),
);
