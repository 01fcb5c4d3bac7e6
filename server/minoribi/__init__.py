"""HTTP API, worker and operator commands of the Minoribi app."""
