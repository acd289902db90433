"""The base of every request and response model, and shared field types."""

from typing import Annotated

import phonenumbers
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


def normalize_phone_number(value: str, *, country_code: str | None = None) -> str:
    """Return `value` in E.164 format. A national number needs `country_code`."""
    try:
        number = phonenumbers.parse(value, country_code)
    except phonenumbers.NumberParseException:
        raise ValueError("must be a phone number in international format") from None
    if not phonenumbers.is_valid_number(number):
        raise ValueError("must be a valid phone number")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


# PostgreSQL cannot store NUL. Matching a pattern also makes Pydantic reject lone surrogates.
NO_NUL_PATTERN = r"^[^\x00]*$"

SafeText = Annotated[str, StringConstraints(strip_whitespace=True, pattern=NO_NUL_PATTERN)]
"""Trimmed text that PostgreSQL can store. Length constraints count code points after trimming."""

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
PhoneNumber = Annotated[SafeText, Field(max_length=40), AfterValidator(normalize_phone_number)]
