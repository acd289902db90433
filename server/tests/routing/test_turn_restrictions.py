import pytest

from tests.routing.maps import Restriction, RoadMap

LEFT_TURN = "1bc"
DETOUR = "1bdec"


def build_junction(*restrictions, ways=("ab", "bc", "bdec", "bf")):
    """A car at 1 heads east. The junction b has exits to the left, ahead and right."""
    drawing = """
          c-e
        a1b-d
          f
    """
    return RoadMap(drawing, {way: {} for way in ways}, restrictions=list(restrictions))


def build_crossover(*restrictions):
    """Two streets joined by the link b-x-e, and by a longer loop at their eastern ends."""
    drawing = """
        a1b---c
        g3x   |
          4   |
        d2e---f
    """
    ways = {way: {} for way in ("ab", "bcfe", "bx", "xe", "ed", "gx")}
    return RoadMap(drawing, ways, restrictions=list(restrictions))


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"restriction": "no_left_turn"}, DETOUR),
        ({"restriction:motorcar": "no_left_turn"}, DETOUR),
        ({"restriction": "no_left_turn", "except": "bicycle;psv"}, DETOUR),
        ({"restriction": "no_left_turn", "except": "psv;motorcar"}, LEFT_TURN),
        ({"restriction:hgv": "no_left_turn"}, LEFT_TURN),
        ({"restriction": "no_left_turn_on_red"}, LEFT_TURN),
    ],
)
def test_a_prohibited_turn_is_avoided_if_it_binds_cars(describe_route, tags, expected):
    assert describe_route(build_junction(Restriction("ab", "b", "bc", tags)), "1", "c") == expected


def test_a_restriction_does_not_bind_pedestrians(describe_route):
    road_map = build_junction(Restriction("ab", "b", "bc", {"restriction": "no_left_turn"}))

    assert describe_route(road_map, "1", "c", "walk") == LEFT_TURN


def test_a_restriction_does_not_bind_the_opposite_direction(describe_route):
    road_map = build_junction(Restriction("ab", "b", "bc", {"restriction": "no_left_turn"}))

    assert describe_route(road_map, "c", "1") == "cb1"


def test_a_mandatory_turn_forbids_the_other_exits(describe_route):
    road_map = build_junction(Restriction("ab", "b", "bdec", {"restriction": "only_straight_on"}))

    assert describe_route(road_map, "1", "f") == "1bdecbf"


def test_no_entry_applies_to_every_from_way(describe_route):
    road_map = build_junction(Restriction("ab bf", "b", "bc", {"restriction": "no_entry"}))

    assert describe_route(road_map, "1", "c") == DETOUR
    assert describe_route(road_map, "f", "c") == "fbdec"


def test_a_mandatory_turn_into_a_missing_way_is_ignored(describe_route):
    road_map = build_junction(Restriction("ab", "b", "bz", {"restriction": "only_right_turn"}))

    assert describe_route(road_map, "1", "c") == LEFT_TURN


def test_a_restriction_whose_from_way_crosses_the_junction_is_ignored(describe_route):
    restriction = Restriction("abd", "b", "bc", {"restriction": "no_left_turn"})
    road_map = build_junction(restriction, ways=("abd", "bc", "dec"))

    assert describe_route(road_map, "1", "c") == LEFT_TURN


def test_a_car_turns_round_only_at_a_dead_end(describe_route):
    restriction = Restriction("ab", "b", "bc", {"restriction": "no_left_turn"})
    road_map = build_junction(restriction, ways=("ab", "bc", "bd", "de"))

    assert describe_route(road_map, "1", "c") == "1bdedbc"


@pytest.mark.parametrize("via_ways", ["bx xe", "xe bx"])
def test_a_restriction_with_via_ways_forbids_the_whole_sequence(describe_route, via_ways):
    road_map = build_crossover(Restriction("ab", via_ways, "ed", {"restriction": "no_u_turn"}))

    assert describe_route(road_map, "1", "2") == "1bcfe2"


@pytest.mark.parametrize(
    ("origin", "destination", "expected"),
    [("3", "2", "3xe2"), ("1", "3", "1bx3"), ("1", "4", "1bx4"), ("4", "2", "4e2")],
)
def test_part_of_a_forbidden_sequence_stays_usable(describe_route, origin, destination, expected):
    road_map = build_crossover(Restriction("ab", "bx xe", "ed", {"restriction": "no_u_turn"}))

    assert describe_route(road_map, origin, destination) == expected


def test_a_mandatory_sequence_cannot_be_left_part_way(describe_route):
    road_map = build_crossover(Restriction("ab", "bx xe", "ed", {"restriction": "only_u_turn"}))

    assert describe_route(road_map, "1", "3") == "1bxedex3"


def test_a_restriction_applies_inside_the_via_ways_of_another(describe_route):
    road_map = build_crossover(
        Restriction("ab", "bx xe", "ed", {"restriction": "no_u_turn"}),
        Restriction("bx", "x", "gx", {"restriction": "no_right_turn"}),
    )

    assert describe_route(road_map, "1", "3") == "1bcfex3"
