"""Synthetic stations and weather for development databases."""
