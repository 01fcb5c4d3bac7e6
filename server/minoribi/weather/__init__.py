"""Regions, stations, observations and normals."""
