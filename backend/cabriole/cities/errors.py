from cabriole.core.errors import ApiError


class MalformedZoneError(ApiError):
    status = 422
    code = "zone_malformed"


class EmptyZoneError(ApiError):
    status = 422
    code = "zone_empty"


class TooManyVerticesError(ApiError):
    status = 422
    code = "zone_too_many_vertices"


class ProjectedZoneError(ApiError):
    status = 422
    code = "zone_projected"


class SwappedZoneError(ApiError):
    status = 422
    code = "zone_swapped"


class DistantZoneError(ApiError):
    status = 422
    code = "zone_far_from_city"


class SelfCrossingZoneError(ApiError):
    status = 422
    code = "zone_self_crossing"


class OverlappingZoneError(ApiError):
    status = 422
    code = "zone_overlaps_city"
