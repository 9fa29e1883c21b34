"""Invented sample data, created through the services so that it obeys their rules."""
