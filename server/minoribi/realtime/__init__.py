"""Live updates over PostgreSQL LISTEN/NOTIFY and a WebSocket."""
