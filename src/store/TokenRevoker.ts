import { createApiClient, unwrapResponse } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { SyncServices } from '@/services/syncServices.types';

/** Ends signed-out sessions on the server in the background, so signing out works offline. */
export class TokenRevoker {
  private readonly tokens = new Set<string>();

  constructor(private readonly services: SyncServices) {}

  revoke(token: string): void {
    this.tokens.add(token);
    this.sendRevocations();
  }

  /** Sends the revocations that the server has not yet answered. */
  sendRevocations(): void {
    for (const token of this.tokens) void this.sendRevocation(token);
  }

  private async sendRevocation(token: string): Promise<void> {
    const { apiUrl: baseUrl, fetch } = this.services;
    this.tokens.delete(token);
    try {
      await unwrapResponse(createApiClient({ baseUrl, fetch, token }).DELETE('/auth/session'));
    } catch (error) {
      const isAlreadyRevoked = error instanceof ApiError && error.status === 401;
      if (!isAlreadyRevoked) this.tokens.add(token);
    }
  }
}
