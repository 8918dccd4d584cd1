"""Resized, cached copies of the images in extracted articles."""
