"""PostGIS expressions. Distances are in metres on a sphere, as the app computes them."""

from typing import Any

from sqlalchemy import ColumnElement, Float, SQLColumnExpression, false, func

Expression = SQLColumnExpression[Any]


def create_point(lat: float, lng: float) -> ColumnElement[Any]:
    return func.geography(func.ST_Point(lng, lat, 4326))


def cast_to_geometry(geography: Expression) -> ColumnElement[Any]:
    return func.geometry(geography)


def get_latitude(point: Expression) -> ColumnElement[float]:
    return func.ST_Y(cast_to_geometry(point))


def get_longitude(point: Expression) -> ColumnElement[float]:
    return func.ST_X(cast_to_geometry(point))


def get_distance(first: Expression, second: Expression) -> ColumnElement[float]:
    return first.op("<->", return_type=Float)(second)


def is_within(first: Expression, second: Expression, meters: float) -> ColumnElement[bool]:
    use_spheroid = false()
    return func.ST_DWithin(first, second, meters, use_spheroid)
