import type { ServerEvent } from '@/api/types';

import type { RecordIds } from './Puller';

/** Collects what is due to be fetched, so that a burst of events costs one request. */
export class PullScheduler {
  isFullPullDue = false;

  private readonly placeIds = new Set<string>();
  private readonly recommendationIds = new Set<string>();

  addEvent({ type, id }: ServerEvent): void {
    switch (type) {
      case 'place.updated':
      case 'place.removed':
      case 'like.changed':
        this.placeIds.add(id);
        break;
      case 'recommendation.created':
        this.recommendationIds.add(id);
        break;
      case 'friendship.changed':
        // It changes access to any number of places, and which like-ins they show.
        this.isFullPullDue = true;
        break;
      case 'inbox.changed':
        // It names no recommendation, because one request can mark 500.
        this.isFullPullDue = true;
        break;
      case 'session.ended':
        // The close code that follows ends the session.
        break;
    }
  }

  /** Returns what is due, and clears it: after a failure, the next poll fetches everything. */
  takeDueWork(): 'fullPull' | RecordIds | null {
    const { isFullPullDue } = this;
    const records = {
      placeIds: [...this.placeIds],
      recommendationIds: [...this.recommendationIds],
    };
    this.isFullPullDue = false;
    this.placeIds.clear();
    this.recommendationIds.clear();
    if (isFullPullDue) return 'fullPull';
    return records.placeIds.length + records.recommendationIds.length > 0 ? records : null;
  }
}
