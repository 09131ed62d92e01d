from limits import parse

from cabriole.core.rate_limits import RateLimit

# Thousands of phones can share a carrier's address, so the limits per email do the real work.
REQUESTS_PER_ADDRESS = RateLimit("auth_requests", parse("600/minute"))
CODE_REQUESTS_PER_ADDRESS = RateLimit("code_requests_by_address", parse("1000/hour"))

PASSWORD_FAILURES_PER_EMAIL = RateLimit("password_failures", parse("10/15 minutes"))
# Failures are counted after hashing; this bounds the guesses that can be in flight before then.
PASSWORD_ATTEMPTS_PER_EMAIL = RateLimit("password_attempts", parse("60/minute"))
PASSWORD_CHANGES_PER_USER = RateLimit("password_changes", parse("10/15 minutes"))

HOURLY_CODES_PER_EMAIL = RateLimit("hourly_codes", parse("10/hour"))
DAILY_CODES_PER_EMAIL = RateLimit("daily_codes", parse("30/day"))
# Shared by all purposes and resends: a day of guessing succeeds 3 times in 100,000.
CODE_ATTEMPTS_PER_EMAIL = RateLimit("code_attempts", parse("30/day"))
