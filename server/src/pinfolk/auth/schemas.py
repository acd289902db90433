import unicodedata
from functools import partial
from typing import Annotated, Literal

from pydantic import AfterValidator, BeforeValidator, Field

from pinfolk.auth.identity import IdentityProvider
from pinfolk.invites.schemas import InvitePreview
from pinfolk.schemas import NO_NUL_PATTERN, ApiModel
from pinfolk.users.schemas import EmailAddress, Me

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


def remove_code_separators(value: object) -> object:
    return "".join(value.replace("-", "").split()) if isinstance(value, str) else value


# Keyboards differ in whether they compose accented letters.
_normalize_password = AfterValidator(partial(unicodedata.normalize, "NFC"))

Password = Annotated[
    str, Field(max_length=MAX_PASSWORD_LENGTH, pattern=NO_NUL_PATTERN), _normalize_password
]
NewPassword = Annotated[
    str,
    Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH, pattern=NO_NUL_PATTERN),
    _normalize_password,
]
EmailedCode = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(remove_code_separators)]
TypedInviteCode = Annotated[
    str | None,
    Field(description="A code or invite link, applied only if this request creates the account"),
]


class SignUpRequest(ApiModel):
    email: EmailAddress
    password: NewPassword
    invite_code: TypedInviteCode = None


class PasswordSignInRequest(ApiModel):
    provider: Literal["password"]
    email: EmailAddress
    password: Password


class IdentitySignInRequest(ApiModel):
    provider: IdentityProvider
    identity_token: str = Field(min_length=1, max_length=8192, pattern=NO_NUL_PATTERN)
    nonce: str = Field(
        min_length=1,
        max_length=256,
        pattern=NO_NUL_PATTERN,
        description="A random value. The provider is given its SHA-256 digest in lowercase hex.",
    )
    invite_code: TypedInviteCode = None


SignInRequest = Annotated[
    PasswordSignInRequest | IdentitySignInRequest, Field(discriminator="provider")
]


class EmailRequest(ApiModel):
    email: EmailAddress


class EmailConfirmationRequest(ApiModel):
    code: EmailedCode


class PasswordResetRequest(ApiModel):
    email: EmailAddress
    code: EmailedCode
    password: NewPassword


class SessionResponse(ApiModel):
    token: str
    user: Me
    is_new_account: bool = False
    invite: InvitePreview | None = Field(
        default=None,
        description="The state of `inviteCode` after sign-up: `already_friends` if it was "
        "redeemed. Null if the code does not exist or was not applied.",
    )
    should_review_friends: bool = Field(
        default=False,
        description="A reset claimed an unconfirmed address that someone else may have registered",
    )
