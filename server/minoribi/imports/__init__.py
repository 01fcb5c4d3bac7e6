"""Loading of the operator's station and weather files."""
