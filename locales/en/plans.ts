import type { plans as source } from '../ja/plans';
import type { Translation } from '../types';

export const plans: Translation<typeof source> = {
  title: 'Plans',
  headline: 'Closer to your field,\ncloser to the day.',
  benefits: {
    stations: 'Every station in the area you choose',
    plots: 'Save each field with its own station',
  },
  lockedStation: '%{station} needs a paid plan.',
  uncoveredStation: '%{station} isn’t in your plan.',
  openStation: 'Use %{station}',
  names: { prefecture: 'Prefecture plan', all: 'All-prefecture plan' },
  descriptions: { prefecture: 'One prefecture', all: 'All 47 prefectures' },
  stores: { apple: 'App Store', google: 'Google Play' },
  perYear: '/year',
  yearlyPrice: '%{price} a year',
  buy: 'Buy for %{price} a year',
  buyWithoutPrice: 'Buy',
  upgrade: 'Upgrade for %{price} a year',
  upgradeHeading: 'Upgrade',
  upgradeTerms: 'The upgrade starts at once, and the store credits the rest of your current plan.',
  signInToBuy: 'Sign in to buy',
  restore: 'Restore purchases',
  renewalTerms:
    'Charged to your %{store} account and renewed every year until you cancel. Cancel in your %{store} settings at least 24 hours before the renewal date.',
  pricesFailedTitle: 'Couldn’t load prices',
  pricesFailed: 'Check that you’re online and signed in to your %{store} account.',
  current: {
    caption: 'Your plan',
    statuses: { active: 'Active', expired: 'Expired', revoked: 'Refunded' },
    until: 'until %{date}',
    endedOn: 'ended %{date}',
    noPrefecture: 'No prefecture chosen',
    expired: 'Your %{plan} ended on %{date}. Your saved simulations are still here.',
    revoked: 'Your %{plan} ended with a refund. Your saved simulations are still here.',
    manage: 'Manage or cancel',
    manageIn: '%{store} settings',
    otherStore:
      'This plan is billed to your %{store} account. Change or cancel it on the phone where you bought it.',
  },
  prefecture: {
    label: 'Prefecture',
    newLabel: 'Change to',
    placeholder: 'Choose one',
    loadFailed: 'Couldn’t load prefectures',
    sheetTitle: 'Choose a prefecture',
    withStationCount: {
      one: '%{prefecture} (1 station)',
      other: '%{prefecture} (%{count} stations)',
    },
    chooseHint: 'Choose your prefecture to unlock its stations.',
    choose: 'Choose %{prefecture}',
    changeHint: 'You can change the prefecture once in each subscription period.',
    lockedHint: 'Already changed in this period. You can change it again from %{date}.',
    change: 'Change to %{prefecture}',
    confirmTitle: 'Change to %{prefecture}?',
    confirmMessage:
      'You’ll lose access to stations in %{current}, and their simulations will become read-only. You can’t change again until the plan renews.',
    confirm: 'Change',
  },
  areas: {
    hokkaidoTohoku: 'Hokkaido and Tohoku',
    kanto: 'Kanto',
    chubu: 'Chubu',
    kinki: 'Kinki',
    chugokuShikoku: 'Chugoku and Shikoku',
    kyushuOkinawa: 'Kyushu and Okinawa',
  },
  outcomes: {
    prefectureSaved: 'Your prefecture has been saved.',
    purchased: 'Thank you. Your plan is now active.',
    restored: 'Your purchase has been restored.',
    cancelled: 'Purchase cancelled. You were not charged.',
    nothingToRestore: 'This %{store} account has no active purchase.',
  },
  awaiting: {
    pendingTitle: 'Waiting for your payment',
    pendingMessage:
      'Your plan starts automatically once the payment is approved or completed. You can close the app.',
    unconfirmedTitle: 'Purchase not confirmed yet',
    unconfirmedMessage:
      'Your payment went through, so there is no need to buy again. Your plan starts as soon as we can confirm it.',
    check: 'Check again',
    unchanged: 'Not confirmed yet',
    dismiss: 'Back to plans',
  },
  errors: {
    purchase_failed: 'The purchase didn’t go through. Check your payment method and try again.',
    restore_failed: 'Your %{store} account couldn’t be reached. Please try again.',
    purchase_owned_by_another_account:
      'This purchase belongs to another Minoribi account. Sign in with the account that bought it.',
    purchase_pending: 'The payment hasn’t been completed yet.',
    invalid_receipt: 'This purchase couldn’t be verified. If you were charged, contact support.',
    store_unavailable: 'Your %{store} purchase couldn’t be checked. Please try again shortly.',
    store_not_configured:
      '%{store} purchases can’t be checked at the moment. Please try again later.',
    prefecture_change_limit: 'You have already changed the prefecture in this period.',
  },
};
