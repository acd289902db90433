from pinfolk.places.schemas import IdBatch
from pinfolk.schemas import ApiModel


class BulkShareRequest(ApiModel):
    place_ids: IdBatch
