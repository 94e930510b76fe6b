from alembic import context
from sqlalchemy import NullPool, create_engine

# Importing a models module registers its tables with Base.metadata.
import provento.accounts.models
import provento.auth.models
import provento.billing.models
import provento.entries.models
import provento.scans.models
import provento.sources.models
import provento.sync.models  # noqa: F401
from provento.database import Base, parse_database_url
from provento.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_engine(parse_database_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
