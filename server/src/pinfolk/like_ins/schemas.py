from pinfolk.places.fields import ShortNote
from pinfolk.schemas import ApiModel


class LikeInRequest(ApiModel):
    """An absent `note` keeps the existing one. Null or blank text removes it."""

    note: ShortNote = None
