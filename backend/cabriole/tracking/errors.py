from cabriole.core.errors import ApiError


class TrackingLinkEndedError(ApiError):
    """Also the reply to an unknown token, so that nothing tells the two apart."""

    status = 404
    code = "tracking_link_ended"


class TooManyTrackingLinksError(ApiError):
    status = 409
    code = "too_many_tracking_links"
