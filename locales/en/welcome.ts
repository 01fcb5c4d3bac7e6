import type { welcome as source } from '../ja/welcome';
import type { Translation } from '../types';

export const welcome: Translation<typeof source> = {
  headline: 'Know the day\nit ripens.',
  message:
    'Add up daily temperatures from stations across Japan to time your harvest and pest control.',
  startTrial: 'Try without an account',
  signIn: 'Sign in / Sign up',
  language: 'Language / 言語',
};
