"""Rate limits for a route's `dependencies`. They refuse before a connection is acquired."""

from fastapi import Depends, Request, params
from limits import parse

from pinfolk.auth.dependencies import VerifiedClaims
from pinfolk.services import ServicesDependency


def limit_by_user(name: str, rate: str) -> params.Depends:
    parsed_rate = parse(rate)

    def count_request(claims: VerifiedClaims, services: ServicesDependency) -> None:
        services.rate_limiter.count_request(name, parsed_rate, str(claims.user_id))

    dependency: params.Depends = Depends(count_request)
    return dependency


def limit_by_ip_address(name: str, rate: str) -> params.Depends:
    parsed_rate = parse(rate)

    def count_request(request: Request, services: ServicesDependency) -> None:
        ip_address = request.client.host if request.client else "unknown"
        services.rate_limiter.count_request(name, parsed_rate, ip_address)

    dependency: params.Depends = Depends(count_request)
    return dependency
