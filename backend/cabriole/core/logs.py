import logging
import traceback

import structlog
from structlog.typing import EventDict, Processor, WrappedLogger

# Below this level libraries log URLs, socket frames and email bodies, whatever LOG_LEVEL is.
MIN_LIBRARY_LEVEL = logging.WARNING
# uvicorn gives these loggers a level and a plain-text handler before it imports the application.
UVICORN_LOGGER_NAMES = ("uvicorn", "uvicorn.error", "uvicorn.access")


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
    library_level = max(MIN_LIBRARY_LEVEL, logging.getLevelNamesMapping()[log_level.upper()])
    handler.setLevel(library_level)
    logging.basicConfig(handlers=[handler], level=library_level, force=True)
    logging.captureWarnings(True)
    for library_logger in map(logging.getLogger, UVICORN_LOGGER_NAMES):
        library_logger.handlers.clear()
        library_logger.setLevel(library_level)
        library_logger.propagate = True
