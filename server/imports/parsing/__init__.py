"""Converts the bytes of a spreadsheet to reservation rows, without database access."""
