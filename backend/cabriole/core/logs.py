import logging
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

# These libraries log full URLs, which hold addresses and positions, or a line for every job.
VERBOSE_LOGGER_NAMES = ("httpx", "httpcore", "uvicorn.access", "celery", "fontTools")


def summarize_exception(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Keep an exception's type and stack, but not its message, which may quote user data."""
    exc_info = event.pop("exc_info", None)
    error = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(error, BaseException):
        event["error_type"] = type(error).__name__
        event["stack"] = "".join(traceback.format_tb(error.__traceback__))
    return event


def configure_logging(log_level: str) -> None:
    """Write this process's logs, the libraries' included, as one JSON object a line."""
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        summarize_exception,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(log_level),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    logging.basicConfig(handlers=[handler], level=log_level.upper(), force=True)
    for name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
