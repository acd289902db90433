"""Regions with their places, addresses and map features; world cities and countries."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography, Geometry

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "cities",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("admin_name", sa.Text(), nullable=True),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.Column("is_district", sa.Boolean(), nullable=False),
        sa.Column("location", Geography("POINT", 4326, spatial_index=False), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("idx_cities_location", "cities", ["location"], postgresql_using="gist")
    op.create_index("ix_cities_population", "cities", ["population"])

    op.create_table(
        "city_names",
        sa.Column("search_key", sa.Text(collation="C"), nullable=False),
        sa.Column("city_id", sa.Integer(), nullable=False),
        sa.Column("is_primary", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("search_key", "city_id"),
    )

    op.create_table(
        "countries",
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("area_rank", sa.Integer(), nullable=False),
        sa.Column("location", Geometry("POINT", 4326, spatial_index=False), nullable=False),
        sa.PrimaryKeyConstraint("code"),
    )

    op.create_table(
        "country_outlines",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("layer", sa.Text(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=True),
        sa.Column("is_high_resolution", sa.Boolean(), nullable=False),
        sa.Column("shape", Geometry("GEOMETRY", 3857, spatial_index=False), nullable=False),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "idx_country_outlines_shape", "country_outlines", ["shape"], postgresql_using="gist"
    )

    op.create_table(
        "regions",
        sa.Column("id", sa.Integer(), sa.Identity(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("boundary", Geometry("POLYGON", 4326, spatial_index=False), nullable=False),
        sa.Column(
            "imported_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id"),
        sa.UniqueConstraint("name"),
    )
    op.create_index("idx_regions_boundary", "regions", ["boundary"], postgresql_using="gist")

    op.create_table(
        "map_features",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("region_id", sa.Integer(), nullable=False),
        sa.Column("layer", sa.Text(), nullable=False),
        sa.Column("feature_class", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("min_zoom", sa.Integer(), nullable=False),
        sa.Column("shape", Geometry("GEOMETRY", 3857, spatial_index=False), nullable=False),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index("idx_map_features_shape", "map_features", ["shape"], postgresql_using="gist")
    op.create_index("ix_map_features_region_id", "map_features", ["region_id"])

    op.create_table(
        "provider_places",
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("category_id", sa.Text(), nullable=False),
        sa.Column("cuisine", sa.Text(), nullable=True),
        sa.Column("street", sa.Text(), nullable=True),
        sa.Column("house_number", sa.Text(), nullable=True),
        sa.Column("city", sa.Text(), nullable=True),
        sa.Column("country_code", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("website", sa.Text(), nullable=True),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("location", Geography("POINT", 4326, spatial_index=False), nullable=False),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("provider_ref", "region_id"),
    )
    op.create_index(
        "idx_provider_places_location", "provider_places", ["location"], postgresql_using="gist"
    )
    op.create_index("ix_provider_places_region_id", "provider_places", ["region_id"])
    op.create_index(
        "ix_provider_places_search_text",
        "provider_places",
        ["search_text"],
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"fastupdate": "off"},
    )

    op.create_table(
        "search_words",
        sa.Column("word", sa.Text(), nullable=False),
        sa.Column("region_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("word", "region_id"),
    )

    op.create_table(
        "street_addresses",
        sa.Column("id", sa.BigInteger(), sa.Identity(), nullable=False),
        sa.Column("region_id", sa.Integer(), nullable=False),
        sa.Column("street", sa.Text(), nullable=False),
        sa.Column("house_number", sa.Text(), nullable=True),
        sa.Column("shape", Geography("GEOMETRY", 4326, spatial_index=False), nullable=False),
        sa.ForeignKeyConstraint(["region_id"], ["regions.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        "idx_street_addresses_shape", "street_addresses", ["shape"], postgresql_using="gist"
    )
    op.create_index("ix_street_addresses_region_id", "street_addresses", ["region_id"])


def downgrade() -> None:
    op.drop_table("street_addresses")
    op.drop_table("search_words")
    op.drop_table("provider_places")
    op.drop_table("map_features")
    op.drop_table("regions")
    op.drop_table("country_outlines")
    op.drop_table("countries")
    op.drop_table("city_names")
    op.drop_table("cities")
