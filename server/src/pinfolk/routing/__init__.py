"""Driving and walking routes over the imported regions."""
