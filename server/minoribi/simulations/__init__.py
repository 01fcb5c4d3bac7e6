"""Saved simulations."""
