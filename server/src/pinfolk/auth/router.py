"""Routes that hash a password or call a provider are async and open short transactions
themselves, so that they hold no connection during the slow step."""

from anyio import to_thread
from fastapi import APIRouter
from limits import parse

from pinfolk.auth import email_confirmation, password_reset, service, sessions
from pinfolk.auth.dependencies import CurrentSession, CurrentUserId
from pinfolk.auth.passwords import hash_password, verify_password
from pinfolk.auth.schemas import (
    EmailConfirmationRequest,
    EmailRequest,
    IdentitySignInRequest,
    PasswordResetRequest,
    PasswordSignInRequest,
    SessionResponse,
    SignInRequest,
    SignUpRequest,
)
from pinfolk.concurrency import run_cpu_bound
from pinfolk.database import DatabaseSession
from pinfolk.error_docs import RATE_LIMIT_ERRORS, describe_errors
from pinfolk.errors import ApiError
from pinfolk.rate_limits.dependencies import limit_by_ip_address, limit_by_user
from pinfolk.services import Services, ServicesDependency, SettingsDependency
from pinfolk.settings import Settings
from pinfolk.users.schemas import Me

# Limits by IP address leave room for a campus or a mobile carrier behind one address.
SIGN_UP_LIMIT = limit_by_ip_address("sign-up", "300/hour")
SIGN_IN_LIMIT = limit_by_ip_address("sign-in", "300/10 minutes")
RESET_LIMIT = limit_by_ip_address("password reset", "300/hour")
CONFIRMATION_CODE_LIMIT = limit_by_user("confirmation code", "10/hour")
SIGN_IN_RATE_BY_EMAIL = parse("20/10 minutes")
RESET_CODE_RATE_BY_EMAIL = parse("10/12 hours")

CODE_ERRORS = RATE_LIMIT_ERRORS | describe_errors({422: ["invalid_request", "invalid_code"]})

router = APIRouter(tags=["auth"])


@router.post(
    "/auth/accounts",
    status_code=201,
    dependencies=[SIGN_UP_LIMIT],
    responses=RATE_LIMIT_ERRORS | describe_errors({409: ["email_in_use"]}),
)
async def sign_up(
    body: SignUpRequest, settings: SettingsDependency, services: ServicesDependency
) -> SessionResponse:
    password_hash = await run_cpu_bound(hash_password, body.password, settings.password_hash_rounds)
    return await services.database.run_in_transaction(
        service.sign_up_with_password, settings, services, body, password_hash
    )


@router.post(
    "/auth/session",
    dependencies=[SIGN_IN_LIMIT],
    responses=RATE_LIMIT_ERRORS
    | describe_errors(
        {
            401: ["invalid_credentials", "invalid_identity_token"],
            409: ["email_in_use"],
            422: ["invalid_request", "provider_not_configured"],
        }
    ),
)
async def sign_in(
    body: SignInRequest, settings: SettingsDependency, services: ServicesDependency
) -> SessionResponse:
    """An Apple or Google identity that is new creates an account."""
    if body.provider == "password":
        return await _sign_in_with_password(body, settings, services)
    return await _sign_in_with_identity(body, settings, services)


async def _sign_in_with_password(
    body: PasswordSignInRequest, settings: Settings, services: Services
) -> SessionResponse:
    await to_thread.run_sync(
        services.rate_limiter.count_request, "account sign-in", SIGN_IN_RATE_BY_EMAIL, body.email
    )
    database = services.database
    password_hash = await database.run_in_transaction(service.find_password_hash, body.email)
    rounds = settings.password_hash_rounds
    if not await run_cpu_bound(verify_password, body.password, password_hash, rounds):
        raise service.InvalidCredentialsError
    return await database.run_in_transaction(
        service.sign_in_with_password, settings, body.email, password_hash
    )


async def _sign_in_with_identity(
    body: IdentitySignInRequest, settings: Settings, services: Services
) -> SessionResponse:
    verifier = services.identity_verifiers.get(body.provider)
    if verifier is None:
        raise ApiError(422, "provider_not_configured", f"{body.provider} sign-in is not configured")
    identity = await to_thread.run_sync(verifier.verify_token, body.identity_token, body.nonce)
    return await services.database.run_in_transaction(
        service.sign_in_with_identity, settings, services, body, identity
    )


@router.delete("/auth/session", status_code=204)
def sign_out(claims: CurrentSession, session: DatabaseSession) -> None:
    sessions.end_current_session(session, claims)


@router.delete("/auth/other-sessions", status_code=204)
def sign_out_other_devices(claims: CurrentSession, session: DatabaseSession) -> None:
    sessions.end_other_sessions(session, claims)


@router.post(
    "/auth/password-reset/code",
    status_code=204,
    dependencies=[RESET_LIMIT],
    responses=RATE_LIMIT_ERRORS,
)
async def send_password_reset_code(
    body: EmailRequest, settings: SettingsDependency, services: ServicesDependency
) -> None:
    """Answers alike whether or not the address is registered."""
    await to_thread.run_sync(
        services.rate_limiter.count_request, "reset code", RESET_CODE_RATE_BY_EMAIL, body.email
    )
    await services.database.run_in_transaction(
        password_reset.send_reset_code, settings, services, body.email
    )


@router.post("/auth/password-reset", dependencies=[RESET_LIMIT], responses=CODE_ERRORS)
async def reset_password(
    body: PasswordResetRequest, settings: SettingsDependency, services: ServicesDependency
) -> SessionResponse:
    """Set the password, end every session and start a new one."""
    password_hash = await run_cpu_bound(hash_password, body.password, settings.password_hash_rounds)
    return await services.database.run_in_transaction(
        password_reset.reset_password, settings, body, password_hash
    )


@router.put(
    "/me/email",
    dependencies=[CONFIRMATION_CODE_LIMIT],
    responses=RATE_LIMIT_ERRORS
    | describe_errors({409: ["email_already_confirmed", "email_in_use"]}),
)
def correct_email(
    body: EmailRequest,
    user_id: CurrentUserId,
    session: DatabaseSession,
    settings: SettingsDependency,
    services: ServicesDependency,
) -> Me:
    """Replace an unconfirmed address, and send a code to the new one."""
    user = email_confirmation.correct_email(session, settings, services, user_id, body.email)
    return Me.from_user(user)


@router.post(
    "/me/email/code",
    status_code=204,
    dependencies=[CONFIRMATION_CODE_LIMIT],
    responses=RATE_LIMIT_ERRORS | describe_errors({409: ["email_already_confirmed"]}),
)
def resend_confirmation_code(
    user_id: CurrentUserId,
    session: DatabaseSession,
    settings: SettingsDependency,
    services: ServicesDependency,
) -> None:
    email_confirmation.resend_confirmation_code(session, settings, services, user_id)


@router.post("/me/email/confirmation", responses=CODE_ERRORS)
def confirm_email(
    body: EmailConfirmationRequest,
    user_id: CurrentUserId,
    session: DatabaseSession,
    settings: SettingsDependency,
    services: ServicesDependency,
) -> Me:
    user = email_confirmation.confirm_email(session, settings, services, user_id, body.code)
    return Me.from_user(user)
