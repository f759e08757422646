"""Settings shared by all environments. `.env.example` describes the variables."""

from datetime import timedelta
from pathlib import Path
from typing import Any

from celery.schedules import crontab

from config.environment import env, read_rate_limit

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "anymail",
    "corsheaders",
    "rest_framework",
    "drf_spectacular",
    "accounts",
    "sync",
    "units",
    "reservations",
    "payments",
    "owner_settings",
    "calendars",
    "imports",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "core.middleware.force_synchronous_chain",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
TIME_ZONE = "UTC"
USE_I18N = False

CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])
CORS_EXPOSE_HEADERS = ["Retry-After"]

DATABASES = {"default": env.db("DATABASE_URL", default="postgresql:///stayline")}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["connect_timeout"] = 5
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))

DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="Stayline <stayline@localhost>")

AUTH_USER_MODEL = "accounts.Owner"
PASSWORD_HASHERS = ["accounts.hashers.PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
]

SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=365),
    "USER_ID_CLAIM": "owner_id",
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.AccessTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.Utf8JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "core.openapi.ApiSchema",
    "DEFAULT_THROTTLE_RATES": {
        "auth": read_rate_limit("RATE_LIMIT_AUTH", default="60/minute"),
        "calendar_feed": read_rate_limit("RATE_LIMIT_CALENDAR_FEED", default="120/minute"),
        "password_attempt": read_rate_limit("RATE_LIMIT_PASSWORD_ATTEMPT", default="10/minute"),
        "password_reset": read_rate_limit("RATE_LIMIT_PASSWORD_RESET", default="5/hour"),
        "upload": read_rate_limit("RATE_LIMIT_UPLOAD", default="30/minute"),
    },
    "EXCEPTION_HANDLER": "core.exception_handler.handle_exception",
    "NUM_PROXIES": 0,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Stayline API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enums",
        "core.openapi.require_record_properties",
    ],
}

# The lists of a pull response: JSON key -> serializer of a `SyncedRecord` model.
SYNC_LIST_SERIALIZERS = {
    "units": "units.serializers.UnitSerializer",
    "reservations": "reservations.serializers.ReservationSerializer",
    "payments": "payments.serializers.PaymentSerializer",
    "calendarFeeds": "calendars.serializers.CalendarFeedSerializer",
}
SYNC_PAGE_SIZE = 5_000

# Hosts that calendar feeds may use although their addresses are not public.
CALENDAR_FEED_ALLOWED_HOSTS = env.list("CALENDAR_FEED_ALLOWED_HOSTS", cast=str.lower, default=[])

# A worker started without `--queues` consumes all of these.
CELERY_TASK_QUEUES = {
    "calendars": {"routing_key": "calendars"},
    "celery": {"routing_key": "celery"},
    "mail": {"routing_key": "mail"},
}
CELERY_TASK_ROUTES = {
    "accounts.tasks.send_password_reset_code": {"queue": "mail"},
    "calendars.tasks.poll_due_feeds": {"queue": "calendars"},
    "calendars.tasks.send_conflict_mail": {"queue": "mail"},
}
CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE = {
    "delete-expired-credentials": {
        "task": "accounts.tasks.delete_expired_credentials",
        "schedule": crontab(hour=3, minute=0),
    },
    "erase-expired-guest-data": {
        "task": "reservations.tasks.erase_expired_guest_data",
        "schedule": crontab(hour=3, minute=30),
    },
    "poll-due-feeds": {
        "task": "calendars.tasks.poll_due_feeds",
        "schedule": timedelta(seconds=10),
        "options": {"expires": 10},
    },
}
