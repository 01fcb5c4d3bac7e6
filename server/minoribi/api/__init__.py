"""HTTP plumbing that all routers share."""
