"""The errors of every route that takes a place id."""

from pinfolk.error_docs import describe_errors

READER_ERRORS = describe_errors({404: ["place_not_found"]})
OWNER_ERRORS = READER_ERRORS | describe_errors({403: ["not_place_owner"]})
