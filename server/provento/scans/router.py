from fastapi import APIRouter

router = APIRouter(prefix="/scans", tags=["scans"])
