from fastapi import APIRouter

router = APIRouter(prefix="/dev/map", include_in_schema=False)
