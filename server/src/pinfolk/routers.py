from pinfolk.auth.router import router as auth_router
from pinfolk.categories.router import router as categories_router
from pinfolk.events.router import router as events_router
from pinfolk.feedback.router import router as feedback_router
from pinfolk.friendships.router import router as friendships_router
from pinfolk.geo.router import router as geo_router
from pinfolk.health import router as health_router
from pinfolk.invites.router import router as invites_router
from pinfolk.like_ins.router import router as like_ins_router
from pinfolk.photos.router import router as photos_router
from pinfolk.places.router import router as places_router
from pinfolk.push.router import router as push_router
from pinfolk.recommendations.router import router as recommendations_router
from pinfolk.routing.router import router as routing_router
from pinfolk.shares.router import router as shares_router
from pinfolk.users.router import router as users_router

ROUTERS = [
    health_router,
    auth_router,
    users_router,
    feedback_router,
    push_router,
    friendships_router,
    invites_router,
    categories_router,
    places_router,
    shares_router,
    like_ins_router,
    photos_router,
    recommendations_router,
    events_router,
    geo_router,
    routing_router,
]
