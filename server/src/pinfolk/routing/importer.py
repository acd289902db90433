from pathlib import Path

from sqlalchemy.orm import Session

from pinfolk.routing.builder import build_road_graph
from pinfolk.routing.network import read_road_network
from pinfolk.routing.profiles import PROFILES
from pinfolk.routing.storage import save_graph


def import_road_graph(session: Session, region_id: int, pbf_path: Path) -> None:
    """Store a graph for each travel mode that has roads in the file. The caller commits."""
    for mode, profile in PROFILES.items():
        network = read_road_network(pbf_path, profile)
        if network.edges:
            save_graph(session, region_id, mode, build_road_graph(network, profile))
