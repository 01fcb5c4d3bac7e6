"""Imports every table model, so that `metadata` describes the whole schema."""

from importlib import import_module

from sqlmodel import SQLModel

for domain in ("accounts", "billing", "imports", "mail", "simulations", "usage", "weather"):
    import_module(f"minoribi.{domain}.models")

metadata = SQLModel.metadata
