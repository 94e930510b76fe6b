"""Entry point: `uvicorn provento.main:create_app_from_environment --factory`."""

from fastapi import FastAPI

from provento.app import create_app
from provento.logs import configure_logging
from provento.settings import Settings


def create_app_from_environment() -> FastAPI:
    settings = Settings()
    configure_logging()
    return create_app(settings)
