"""Limits per address are high, because a whole school can share one IP address."""

from datetime import timedelta

from app.core.rate_limits import RateLimit

FAILED_SIGN_INS_PER_ACCOUNT = RateLimit("sign-in-account", 10, timedelta(minutes=15))
FAILED_SIGN_INS_PER_ADDRESS = RateLimit("sign-in-address", 500, timedelta(minutes=15))
UNKNOWN_CODES_PER_ADDRESS = RateLimit("school-code", 200, timedelta(minutes=15))
SIGN_UPS_PER_ADDRESS = RateLimit("sign-up", 500, timedelta(minutes=15))
RESETS_PER_ACCOUNT = RateLimit("reset-account", 3, timedelta(minutes=15))
RESETS_PER_ADDRESS = RateLimit("reset-address", 100, timedelta(minutes=15))
