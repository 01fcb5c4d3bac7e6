"""Store subscriptions and entitlements."""
