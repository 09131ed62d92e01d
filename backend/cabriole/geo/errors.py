from cabriole.core.errors import ApiError


class GeocodingUnavailableError(ApiError):
    status = 503
    code = "geocoding_unavailable"
