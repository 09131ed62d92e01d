"""The development entry points: the production factories, with stand-ins for external servers."""

from cabriole.app import create_app
from cabriole.core.logs import configure_logging
from cabriole.worker import create_worker
from dev.adapters import create_dev_adapters
from dev.database import check_database_name
from dev.routes import include_dev_routes
from dev.settings import DevSettings

settings = DevSettings()
check_database_name(settings.database_url)
configure_logging(settings.log_level)
adapters = create_dev_adapters(settings)

app = include_dev_routes(create_app(settings, adapters))
worker = create_worker(settings, adapters)
