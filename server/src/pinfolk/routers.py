from pinfolk.geo.router import router as geo_router
from pinfolk.health import router as health_router
from pinfolk.push.router import router as push_router
from pinfolk.routing.router import router as routing_router

ROUTERS = [
    health_router,
    push_router,
    geo_router,
    routing_router,
]
