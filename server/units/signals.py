from django.dispatch import Signal

# Sent with `writer` and `unit` inside the transaction that stores the unit's tombstone.
unit_deleted = Signal()
