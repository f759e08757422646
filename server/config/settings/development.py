"""Runs in one process, with PostgreSQL as the only service."""

from config.settings.base import *

DEBUG = True
SECRET_KEY = "insecure-key-for-development-and-tests-only"
# A phone on the same network connects by the computer's LAN address.
ALLOWED_HOSTS = ["*"]

CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
CELERY_BROKER_URL = "memory://"
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"
