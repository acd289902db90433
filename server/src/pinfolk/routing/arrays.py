"""Array types and vector geometry shared by the routing modules."""

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]
IndexArray = NDArray[np.int32]
BoolArray = NDArray[np.bool_]

EARTH_RADIUS_METERS = 6_371_008.8


def convert_to_cartesian(lng_lat: FloatArray) -> FloatArray:
    """Convert [lng, lat] degrees to Earth-centred [x, y, z] metres along the last axis.

    Euclidean distances between the results hold at every latitude and across the antimeridian.
    """
    lng, lat = np.radians(lng_lat[..., 0]), np.radians(lng_lat[..., 1])
    axes = (np.cos(lat) * np.cos(lng), np.cos(lat) * np.sin(lng), np.sin(lat))
    points: FloatArray = EARTH_RADIUS_METERS * np.stack(axes, axis=-1)
    return points


def convert_to_lng_lat(points: FloatArray) -> FloatArray:
    x, y, z = points[..., 0], points[..., 1], points[..., 2]
    radians: FloatArray = np.stack((np.arctan2(y, x), np.arctan2(z, np.hypot(x, y))), axis=-1)
    return np.degrees(radians)


def compute_lengths(vectors: FloatArray) -> FloatArray:
    return np.sqrt(compute_dot_products(vectors, vectors))


def compute_dot_products(left: FloatArray, right: FloatArray) -> FloatArray:
    products: FloatArray = np.einsum("ij,ij->i", left, right)
    return products


def concatenate_ranges(starts: IndexArray, stops: IndexArray) -> IndexArray:
    """Return range(starts[0], stops[0]), range(starts[1], stops[1]), ... as one array."""
    counts = stops - starts
    output_starts = np.cumsum(counts) - counts
    shifts = np.repeat(starts - output_starts, counts)
    return np.asarray(np.arange(len(shifts)) + shifts, dtype=np.int32)
