"""Sends events to every worker through PostgreSQL's NOTIFY."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.orm import Session

from pinfolk.database import run_after_commit
from pinfolk.events.schemas import Event, EventType, Notification

CHANNEL = "pinfolk_events"
# A payload holds 8,000 bytes.
RECIPIENTS_PER_NOTIFICATION = 100

_PAYLOADS_KEY = "event_payloads"
_NOTIFY = select(func.pg_notify(CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text)))))


def publish_event(
    session: Session, event_type: EventType, record_id: UUID, user_ids: Iterable[UUID]
) -> None:
    """Send an event to the sockets of `user_ids` once the transaction has committed."""
    if _PAYLOADS_KEY not in session.info:
        session.info[_PAYLOADS_KEY] = []
        # NOTIFY inside the transaction would serialise all commits on a database-wide lock.
        run_after_commit(session, lambda: _send_notifications(session))

    event = Event(type=event_type, id=record_id)
    recipient_ids = list(user_ids)
    for start in range(0, len(recipient_ids), RECIPIENTS_PER_NOTIFICATION):
        batch = recipient_ids[start : start + RECIPIENTS_PER_NOTIFICATION]
        payload = Notification(event=event, user_ids=batch).model_dump_json()
        session.info[_PAYLOADS_KEY].append(payload)


def publish_sessions_ended(session: Session, user_id: UUID, session_ids: Iterable[UUID]) -> None:
    """Close the sockets of revoked sessions once the transaction has committed."""
    for session_id in session_ids:
        publish_event(session, "session.ended", session_id, [user_id])


def _send_notifications(session: Session) -> None:
    session.connection().execute(_NOTIFY, {"payloads": session.info.pop(_PAYLOADS_KEY)})
    session.commit()
