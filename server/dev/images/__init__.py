"""Flat illustrations that the seed uploads instead of photographs."""
