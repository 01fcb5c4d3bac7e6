"""Background job definitions and queues."""
