"""Development entry point and fakes. Production code never imports this package."""
