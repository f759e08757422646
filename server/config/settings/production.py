from config.environment import env, read_required_variable
from config.settings.base import *

SECRET_KEY = read_required_variable("SECRET_KEY")
ALLOWED_HOSTS = read_required_variable("ALLOWED_HOSTS").split(",")
REDIS_URL = read_required_variable("REDIS_URL")

DATABASES["default"]["OPTIONS"]["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 5,
    # With the default of 300 s, the pool's backoff prolongs an outage by up to two minutes.
    "reconnect_timeout": 5,
}

CACHES = {
    "default": {
        "BACKEND": "django.core.cache.backends.redis.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {"socket_connect_timeout": 0.25, "socket_timeout": 0.25},
    }
}
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    }
}
CELERY_BROKER_URL = REDIS_URL

TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=1)
REST_FRAMEWORK["NUM_PROXIES"] = TRUSTED_PROXY_COUNT
if TRUSTED_PROXY_COUNT > 0:
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")

SECURE_SSL_REDIRECT = env.bool("SECURE_SSL_REDIRECT", default=True)
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = SECURE_SSL_REDIRECT

# EMAIL_URL configures one of Django's backends; EMAIL_BACKEND selects one of Anymail's instead.
email_settings = env.email("EMAIL_URL", default="smtp://localhost:25")
vars().update(email_settings)
EMAIL_BACKEND = env.str("EMAIL_BACKEND", default=email_settings["EMAIL_BACKEND"])
EMAIL_TIMEOUT = 15
ANYMAIL = env.json("ANYMAIL", default={})

if AWS_STORAGE_BUCKET_NAME := env.str("AWS_STORAGE_BUCKET_NAME", default=""):
    STORAGES = {"default": {"BACKEND": "storages.backends.s3.S3Storage"}}

CELERY_WORKER_HIJACK_ROOT_LOGGER = False
LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "default": {
            "class": "core.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "default"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="WARNING")},
}
