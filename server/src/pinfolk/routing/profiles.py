"""The traffic rules of each travel mode, as functions of OpenStreetMap tags."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from enum import Enum, auto
from typing import Literal, Protocol

Tags = Mapping[str, str]
TravelMode = Literal["drive", "walk"]


class Access(Enum):
    ALLOWED = auto()
    DESTINATION_ONLY = auto()
    DENIED = auto()


ACCESS_BY_VALUE = {
    **dict.fromkeys(("yes", "designated", "permissive", "official", "public"), Access.ALLOWED),
    **dict.fromkeys(("destination", "customers", "discouraged"), Access.DESTINATION_ONLY),
    **dict.fromkeys(
        (
            *("no", "private", "permit", "delivery", "agricultural", "forestry", "emergency"),
            *("military", "psv", "bus", "taxi", "residents", "use_sidepath"),
        ),
        Access.DENIED,
    ),
}
FORWARD_ONEWAY_VALUES = frozenset({"yes", "true", "1"})
BACKWARD_ONEWAY_VALUES = frozenset({"-1", "reverse"})
KILOMETERS_PER_MILE = 1.609344


@dataclass(frozen=True, slots=True)
class WayRules:
    speed_kmh: float
    allows_forward: bool
    allows_backward: bool
    is_destination_only: bool
    allows_snapping: bool


class Profile(Protocol):
    right_angle_turn_seconds: float
    traffic_signal_seconds: float

    def get_way_rules(self, tags: Tags) -> WayRules | None:
        """Return how the way may be used, or None if this mode cannot use it."""

    def is_node_blocked(self, tags: Tags) -> bool:
        """Return whether the node stops this mode from passing."""

    def get_turn_restriction(self, tags: Tags) -> str | None:
        """Return the value that binds this mode in a restriction relation, if any."""


class DrivingProfile:
    right_angle_turn_seconds = 6.0
    traffic_signal_seconds = 10.0

    # Ordered from the most specific key to the most general.
    ACCESS_KEYS = ("motorcar", "motor_vehicle", "vehicle", "access")
    # Average moving speeds where the way has no numeric maxspeed.
    SPEEDS_KMH: Mapping[str, float] = {
        "motorway": 100,
        "motorway_link": 50,
        "trunk": 70,
        "trunk_link": 40,
        "primary": 50,
        "primary_link": 35,
        "secondary": 45,
        "secondary_link": 30,
        "tertiary": 38,
        "tertiary_link": 28,
        "unclassified": 30,
        "residential": 22,
        "road": 20,
        "service": 12,
        "living_street": 8,
    }
    # On these roads the posted limit may also raise the speed.
    MAIN_HIGHWAYS = frozenset({"motorway", "trunk", "primary", "secondary", "tertiary"})
    SPEED_LIMIT_RATIO = 0.8
    # Closed to cars unless a vehicle access tag opens them.
    OPT_IN_HIGHWAYS = frozenset({"track", "pedestrian", "busway"})
    OPT_IN_SPEED_KMH = 8.0
    PASSABLE_BARRIERS = frozenset(
        {
            *("no", "gate", "lift_gate", "swing_gate", "sliding_gate", "entrance", "kerb"),
            *("toll_booth", "border_control", "cattle_grid", "height_restrictor", "sally_port"),
        }
    )

    def get_way_rules(self, tags: Tags) -> WayRules | None:
        highway = tags.get("highway", "")
        if highway in self.SPEEDS_KMH:
            is_open_by_default = tags.get("service") != "emergency_access"
        elif highway in self.OPT_IN_HIGHWAYS:
            is_open_by_default = False
        else:
            return None

        oneway = tags.get("oneway:motorcar") or tags.get("oneway:motor_vehicle")
        is_implied_oneway = highway == "motorway" or tags.get("junction") in {
            "roundabout",
            "circular",
        }
        oneway = oneway or tags.get("oneway", "yes" if is_implied_oneway else "no")
        # The direction of a reversible road depends on the time of day.
        if oneway == "reversible" or tags.get("area") == "yes":
            return None
        return _build_way_rules(
            tags,
            access_keys=self.ACCESS_KEYS,
            is_open_by_default=is_open_by_default,
            oneway=oneway,
            speed_kmh=self._get_speed_kmh(highway, tags),
        )

    def is_node_blocked(self, tags: Tags) -> bool:
        is_passable = tags.get("barrier", "no") in self.PASSABLE_BARRIERS
        return _is_barrier_closed(tags, self.ACCESS_KEYS, is_passable_by_default=is_passable)

    def get_turn_restriction(self, tags: Tags) -> str | None:
        vehicle_classes = self.ACCESS_KEYS[:-1]
        if any(value in vehicle_classes for value in _split_values(tags.get("except", ""))):
            return None
        keys = [*(f"restriction:{name}" for name in vehicle_classes), "restriction"]
        return next((tags[key] for key in keys if key in tags), None)

    def _get_speed_kmh(self, highway: str, tags: Tags) -> float:
        default_speed = self.SPEEDS_KMH.get(highway, self.OPT_IN_SPEED_KMH)
        speed_limit = parse_speed_limit_kmh(tags.get("maxspeed", ""))
        if speed_limit is None:
            return default_speed
        speed = speed_limit * self.SPEED_LIMIT_RATIO
        return speed if highway in self.MAIN_HIGHWAYS else min(speed, default_speed)


class WalkingProfile:
    right_angle_turn_seconds = 0.0
    traffic_signal_seconds = 0.0

    ACCESS_KEYS = ("foot", "access")
    # An urban average that includes waiting at crossings.
    SPEED_KMH = 4.8
    STEPS_SPEED_KMH = 2.4
    HIGHWAYS = frozenset(
        {
            *("footway", "pedestrian", "path", "steps", "corridor", "platform", "elevator"),
            *("cycleway", "bridleway", "track", "living_street", "service", "residential"),
            *("road", "unclassified", "tertiary", "tertiary_link", "secondary", "secondary_link"),
            *("primary", "primary_link", "trunk", "trunk_link"),
        }
    )
    # Closed to pedestrians unless a foot tag opens them.
    OPT_IN_HIGHWAYS = frozenset({"motorway", "motorway_link", "busway", "construction"})
    BLOCKING_BARRIERS = frozenset({"wall", "fence", "hedge", "retaining_wall", "ditch"})

    def get_way_rules(self, tags: Tags) -> WayRules | None:
        highway = "platform" if tags.get("railway") == "platform" else tags.get("highway", "")
        if highway not in self.HIGHWAYS and highway not in self.OPT_IN_HIGHWAYS:
            return None
        return _build_way_rules(
            tags,
            access_keys=self.ACCESS_KEYS,
            is_open_by_default=highway in self.HIGHWAYS and tags.get("motorroad") != "yes",
            oneway=tags.get("oneway:foot", "no"),
            speed_kmh=self.STEPS_SPEED_KMH if highway == "steps" else self.SPEED_KMH,
        )

    def is_node_blocked(self, tags: Tags) -> bool:
        is_passable = tags.get("barrier") not in self.BLOCKING_BARRIERS
        return _is_barrier_closed(tags, self.ACCESS_KEYS, is_passable_by_default=is_passable)

    def get_turn_restriction(self, tags: Tags) -> str | None:
        return tags.get("restriction:foot")


PROFILES: Mapping[TravelMode, Profile] = {"drive": DrivingProfile(), "walk": WalkingProfile()}


def parse_speed_limit_kmh(maxspeed: str) -> float | None:
    """Parse values such as "50" and "30 mph". Return None for "none", "DE:urban" and the like."""
    match = re.fullmatch(r"([1-9][0-9]{0,2}(?:\.[0-9]+)?) ?(mph|km/h)?", maxspeed.strip())
    if match is None:
        return None
    return float(match[1]) * (KILOMETERS_PER_MILE if match[2] == "mph" else 1)


def _build_way_rules(
    tags: Tags,
    *,
    access_keys: tuple[str, ...],
    is_open_by_default: bool,
    oneway: str,
    speed_kmh: float,
) -> WayRules | None:
    access = _get_access(tags, access_keys, is_open_by_default=is_open_by_default)
    allows_forward = oneway not in BACKWARD_ONEWAY_VALUES and not _is_direction_denied(
        tags, access_keys, "forward"
    )
    allows_backward = oneway not in FORWARD_ONEWAY_VALUES and not _is_direction_denied(
        tags, access_keys, "backward"
    )
    if access is Access.DENIED or not (allows_forward or allows_backward):
        return None
    return WayRules(
        speed_kmh=speed_kmh,
        allows_forward=allows_forward,
        allows_backward=allows_backward,
        is_destination_only=access is Access.DESTINATION_ONLY,
        # A place above a tunnel cannot be reached from inside it.
        allows_snapping=tags.get("tunnel") != "yes",
    )


def _is_barrier_closed(
    tags: Tags, access_keys: tuple[str, ...], *, is_passable_by_default: bool
) -> bool:
    if "barrier" not in tags:
        return False
    is_open_by_default = is_passable_by_default and tags.get("locked") != "yes"
    return _get_access(tags, access_keys, is_open_by_default=is_open_by_default) is Access.DENIED


def _get_access(tags: Tags, access_keys: tuple[str, ...], *, is_open_by_default: bool) -> Access:
    """Return the access that the most specific of `access_keys` gives.

    The general `access` key only restricts: access=yes does not open a bollard to cars.
    """
    for key in access_keys:
        if key in tags and (is_open_by_default or key != "access"):
            access = _parse_access(tags[key])
            if access is not None:
                return access
    return Access.ALLOWED if is_open_by_default else Access.DENIED


def _is_direction_denied(tags: Tags, access_keys: tuple[str, ...], direction: str) -> bool:
    for key in access_keys:
        if (value := tags.get(f"{key}:{direction}")) is not None:
            return _parse_access(value) is Access.DENIED
    return False


def _parse_access(value: str) -> Access | None:
    """Return the most permissive access in a value such as "delivery;destination"."""
    listed = {ACCESS_BY_VALUE.get(part) for part in _split_values(value)}
    return next((access for access in Access if access in listed), None)


def _split_values(value: str) -> list[str]:
    return [part.strip() for part in value.split(";")]
