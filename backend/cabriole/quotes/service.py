from datetime import timedelta
from uuid import UUID, uuid4

from limits import parse
from sqlalchemy import insert

from cabriole.adapters.router import NoRouteError, RoutingError
from cabriole.cities.service import ServiceArea, find_service_area
from cabriole.core.clock import get_current_time
from cabriole.core.context import Context
from cabriole.core.errors import ApiError, FieldErrorCode
from cabriole.core.rate_limits import RateLimit
from cabriole.discounts.schemas import DiscountRefusal
from cabriole.discounts.service import get_discount_terms
from cabriole.pricing.schemas import DiscountTerms, TariffRates
from cabriole.pricing.service import calculate_price
from cabriole.quotes.errors import OutsideServiceAreaError, PriceUnavailableError
from cabriole.quotes.models import StoredQuote
from cabriole.quotes.schemas import PricedTrip, Quote, QuoteRequest, Trip, TripRoute
from cabriole.quotes.validation import validate_trip

QUOTE_LIFETIME = timedelta(minutes=10)
QUOTE_LIMIT = RateLimit("quotes", parse("60/minute"))
ROUTING_ATTEMPT_COUNT = 2

INSERT_QUOTE = insert(StoredQuote)


def create_outside_area_error(field_name: str) -> OutsideServiceAreaError:
    return OutsideServiceAreaError(
        f"{field_name} is outside the service area",
        {field_name: FieldErrorCode.OUTSIDE_SERVICE_AREA},
    )


async def get_trip_area(context: Context, trip: Trip) -> ServiceArea:
    area = await find_service_area(context, trip.pickup.coordinates, trip.type)
    if area is None:
        raise create_outside_area_error("pickup")
    if trip.dropoff is not None and not area.contains_point(trip.dropoff.coordinates):
        raise create_outside_area_error("dropoff")
    return area


async def get_trip_route(context: Context, trip: Trip) -> TripRoute:
    if trip.dropoff is None:
        return TripRoute(
            distance_m=0, duration_s=(trip.tour_minutes or 0) * 60, route_geometry=None
        )
    for _ in range(ROUTING_ATTEMPT_COUNT):
        try:
            route = await context.adapters.router.get_route(
                trip.pickup.coordinates, trip.dropoff.coordinates
            )
        except NoRouteError:
            break
        except RoutingError:
            continue
        return TripRoute(
            distance_m=route.distance_m, duration_s=route.duration_s, route_geometry=route.geometry
        )
    raise PriceUnavailableError("The router returned no route from pickup to dropoff")


def price_trip(
    trip: Trip, route: TripRoute, rates: TariffRates, discount: DiscountTerms | None
) -> PricedTrip:
    price = calculate_price(
        rates,
        distance_m=route.distance_m,
        duration_s=route.duration_s,
        tour_minutes=trip.tour_minutes,
        parcel_size=trip.parcel_size,
        discount=discount,
    )
    return PricedTrip(trip=trip, route=route, rates=rates, discount=discount, price=price)


async def resolve_discount(
    context: Context, typed_code: str | None, customer_id: UUID
) -> tuple[DiscountTerms | None, DiscountRefusal | None]:
    if typed_code is None:
        return None, None
    try:
        return await get_discount_terms(context, typed_code, customer_id), None
    except ApiError as error:
        return None, DiscountRefusal(error.code)


async def create_quote(context: Context, customer_id: UUID, request: QuoteRequest) -> Quote:
    await context.rate_limiter.enforce_limit(QUOTE_LIMIT, customer_id)
    now = get_current_time()
    trip = validate_trip(request, now)
    area = await get_trip_area(context, trip)
    route = await get_trip_route(context, trip)
    discount, refusal = await resolve_discount(context, request.discount_code, customer_id)
    priced_trip = price_trip(trip, route, area.rates, discount)
    quote = Quote(
        id=uuid4(),
        city_id=area.city_id,
        expires_at=now + QUOTE_LIFETIME,
        discount=discount,
        discount_refusal=refusal,
        **dict(route),
        **dict(priced_trip.price),
    )
    await context.database.execute(
        INSERT_QUOTE,
        {
            "id": quote.id,
            "customer_id": customer_id,
            "city_id": quote.city_id,
            "trip": priced_trip.model_dump(mode="json"),
            "expires_at": quote.expires_at,
        },
    )
    return quote
