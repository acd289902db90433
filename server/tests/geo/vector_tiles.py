"""Decodes the layers and string attributes of a vector tile, which is a protobuf message."""

import math
from io import BytesIO


def read_varint(stream):
    result = shift = 0
    while (byte := stream.read(1)[0]) & 0x80:
        result |= (byte & 0x7F) << shift
        shift += 7
    return result | byte << shift


def read_field(message, field_number):
    """Return every value of one field. Tiles here hold only varints and byte strings."""
    stream = BytesIO(message)
    values = []
    while stream.tell() < len(message):
        number, wire_type = divmod(read_varint(stream), 8)
        value = read_varint(stream) if wire_type == 0 else stream.read(read_varint(stream))
        if number == field_number:
            values.append(value)
    return values


def decode_layers(tile):
    """Map each layer's name to the set of its features' string attribute values."""
    return {
        read_field(layer, 1)[0].decode(): {
            text.decode() for value in read_field(layer, 4) for text in read_field(value, 1)
        }
        for layer in read_field(tile, 3)
    }


def get_tile_path(zoom, lat, lng):
    x = int((lng + 180) / 360 * 2**zoom)
    y = int((1 - math.asinh(math.tan(math.radians(lat))) / math.pi) / 2 * 2**zoom)
    return f"/geo/tiles/{zoom}/{x}/{y}.mvt"
