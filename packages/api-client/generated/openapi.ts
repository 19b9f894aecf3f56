// Generated from server/openapi.json by `npm run generate -w @tuckleaf/api-client`.

export interface paths {
  '/health': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Check that this instance can reach its database */
    get: operations['checkHealth'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/code': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Email a one-time sign-in code */
    post: operations['requestCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/verify': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchange a code for tokens, creating the account if it is new */
    post: operations['verifyCode'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/refresh': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Exchange a refresh token for new tokens */
    post: operations['refreshSession'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/auth/sign-out': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Revoke one session's tokens */
    post: operations['signOut'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/account': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read the tier and the synced story count */
    get: operations['getAccount'];
    put?: never;
    post?: never;
    /** Delete the account and all its rows */
    delete: operations['deleteAccount'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/sync': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read one page of the records that changed after `since` */
    get: operations['pullChanges'];
    put?: never;
    /** Merge a batch of changes */
    post: operations['pushChanges'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stories/{id}': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    post?: never;
    /** Replace a story and its records with a tombstone */
    delete: operations['deleteStory'];
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/stats': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    /** Read reading stats, with days counted in the reader's time zone */
    get: operations['getStats'];
    put?: never;
    post?: never;
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
  '/billing/receipt': {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    get?: never;
    put?: never;
    /** Verify a store's receipt and update the tier */
    post: operations['submitReceipt'];
    delete?: never;
    options?: never;
    head?: never;
    patch?: never;
    trace?: never;
  };
}
export type webhooks = Record<string, never>;
export interface components {
  schemas: {
    ReceiptInput: {
      /** @enum {string} */
      store: 'app_store' | 'google_play';
      /** @description An App Store transaction id, or a Google Play purchase token. */
      receipt: string;
    };
    /** @description An absent property is unknown. */
    MetadataInput: {
      sourceWorkId?: string;
      title?: string;
      authors?: string[];
      summary?: string;
      rating?: string;
      warnings?: string[];
      categories?: string[];
      fandoms?: string[];
      relationships?: string[];
      characters?: string[];
      freeformTags?: string[];
      series?: {
        name: string;
        part: number | null;
      }[];
      language?: string;
      words?: number;
      chaptersPublished?: number;
      chaptersTotal?: number | null;
      isComplete?: boolean;
      /** Format: date */
      publishedAt?: string;
      /** Format: date */
      updatedAt?: string;
    };
    StoryChangeInput: {
      /** @constant */
      type: 'story';
      /** Format: uuid */
      id: string;
      addedAt?: number;
      metadata?: {
        value: components['schemas']['MetadataInput'];
        updatedAt: number;
      };
      status?: {
        value: {
          /** @enum {string} */
          status: 'Saved' | 'Reading' | 'Paused' | 'CaughtUp' | 'Finished' | 'Dropped';
          finishedAt: number | null;
        };
        updatedAt: number;
      };
      userRating?: {
        value: number | null;
        updatedAt: number;
      };
      lastOpenedAt?: {
        value: number | null;
        updatedAt: number;
      };
      isDeleted?: {
        /** @constant */
        value: false;
        updatedAt: number;
      };
    };
    ProgressRecordInput: {
      /** @constant */
      type: 'progress';
      /**
       * Format: uuid
       * @description The story id.
       */
      id: string;
      position: {
        value: {
          chapterIndex: number;
          offsetRatio: number;
          overallPercent: number;
          deviceId: string;
        };
        updatedAt: number;
      };
      /** @description The latest override that the sender knows, or 0. */
      overriddenAt: number;
    };
    HighlightChangeInput: {
      /** @constant */
      type: 'highlight';
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      storyId: string;
      createdAt?: number;
      anchor?: {
        value: {
          chapterIndex: number;
          quote: string;
          prefix: string;
          suffix: string;
        };
        updatedAt: number;
      };
      color?: {
        /** @enum {string} */
        value: 'yellow' | 'green' | 'blue' | 'pink';
        updatedAt: number;
      };
      isDeleted?: {
        /** @constant */
        value: false;
        updatedAt: number;
      };
    };
    NoteChangeInput: {
      /** @constant */
      type: 'note';
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      storyId: string;
      isConflictCopy?: boolean;
      target: {
        value: {
          /** @enum {string} */
          scope: 'story' | 'chapter' | 'highlight';
          chapterIndex: number | null;
          highlightId: string | null;
        };
        updatedAt: number;
      };
      body?: {
        value: string;
        updatedAt: number;
      };
      isDeleted?: {
        /** @constant */
        value: false;
        updatedAt: number;
      };
      /**
       * Format: uuid
       * @description The `revision` whose `body` the sender last applied.
       */
      baseRevision?: string;
    };
    PersonalTagRecordInput: {
      /** @constant */
      type: 'personalTag';
      /** Format: uuid */
      id: string;
      name: {
        value: string;
        updatedAt: number;
      };
      isDeleted: {
        /** @constant */
        value: false;
        updatedAt: number;
      };
    };
    StoryTagRecordInput: {
      /** @constant */
      type: 'storyTag';
      id: string;
      /** Format: uuid */
      storyId: string;
      /** Format: uuid */
      personalTagId: string;
      isDeleted: {
        /** @constant */
        value: false;
        updatedAt: number;
      };
    };
    SessionRecordInput: {
      /** @constant */
      type: 'session';
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      storyId: string;
      session: {
        value: {
          startedAt: number;
          endedAt: number;
          wordsRead: number;
        };
        updatedAt: number;
      };
    };
    TombstoneInput: {
      /** @constant */
      type: 'tombstone';
      /** @enum {string} */
      recordType: 'story' | 'highlight' | 'note' | 'personalTag' | 'storyTag';
      id: string;
      /** @description `null` for a personal tag. */
      storyId: string | null;
      updatedAt: number;
      /**
       * Format: uuid
       * @description The `revision` whose `body` the sender last applied.
       */
      baseRevision?: string;
      /** @description Keeps a story that has changes after this cursor. */
      since?: number;
      /**
       * Format: uuid
       * @description The new id of a renamed or merged personal tag.
       */
      replacedBy?: string;
    };
    SyncChangeInput:
      | components['schemas']['StoryChangeInput']
      | components['schemas']['HighlightChangeInput']
      | components['schemas']['NoteChangeInput']
      | components['schemas']['ProgressRecordInput']
      | components['schemas']['PersonalTagRecordInput']
      | components['schemas']['StoryTagRecordInput']
      | components['schemas']['SessionRecordInput']
      | components['schemas']['TombstoneInput'];
    ErrorReply: {
      /** @enum {string} */
      error:
        | 'invalid_request'
        | 'invalid_code'
        | 'unauthorized'
        | 'payment_required'
        | 'not_found'
        | 'story_changed'
        | 'receipt_in_use'
        | 'payload_too_large'
        | 'invalid_receipt'
        | 'receipt_expired'
        | 'rate_limited'
        | 'internal_error'
        | 'unavailable';
      message: string;
      retryAfterSeconds?: number;
      /** @description The invalid `changes` of a push. */
      invalidIndexes?: number[];
    };
    /** @enum {string} */
    Tier: 'free' | 'unlimited';
    AccountDetails: {
      userId: string;
      email: string;
      tier: components['schemas']['Tier'];
      syncedStoryCount: number;
      /** @description `null` on the unlimited tier. */
      storyLimit: number | null;
    };
    TokenReply: {
      accessToken: string;
      refreshToken: string;
      account: components['schemas']['AccountDetails'];
    };
    Stats: {
      minutes: number;
      wordsRead: number;
      storiesFinished: number;
      days: {
        date: string;
        minutes: number;
      }[];
      weeks: {
        /** @description A Monday. */
        startDate: string;
        minutes: number;
      }[];
      topFandoms: {
        name: string;
        minutes: number;
      }[];
    };
    /** @description An absent property is unknown. */
    Metadata: {
      sourceWorkId?: string;
      title?: string;
      authors?: string[];
      summary?: string;
      rating?: string;
      warnings?: string[];
      categories?: string[];
      fandoms?: string[];
      relationships?: string[];
      characters?: string[];
      freeformTags?: string[];
      series?: {
        name: string;
        part: number | null;
      }[];
      language?: string;
      words?: number;
      chaptersPublished?: number;
      chaptersTotal?: number | null;
      isComplete?: boolean;
      /** Format: date */
      publishedAt?: string;
      /** Format: date */
      updatedAt?: string;
    };
    StoryRecord: {
      /** @constant */
      type: 'story';
      /** Format: uuid */
      id: string;
      addedAt: number;
      metadata: {
        value: components['schemas']['Metadata'];
        updatedAt: number;
      };
      status: {
        value: {
          /** @enum {string} */
          status: 'Saved' | 'Reading' | 'Paused' | 'CaughtUp' | 'Finished' | 'Dropped';
          finishedAt: number | null;
        };
        updatedAt: number;
      };
      userRating: {
        value: number | null;
        updatedAt: number;
      };
      lastOpenedAt: {
        value: number | null;
        updatedAt: number;
      };
      isDeleted: {
        /** @constant */
        value: false;
        updatedAt: number;
      };
      /** @description Changes when the story starts to sync again. */
      generation: number;
      /** @description The story exceeds the free limit after a downgrade. */
      isSuspended: boolean;
    };
    ProgressRecord: {
      /** @constant */
      type: 'progress';
      /**
       * Format: uuid
       * @description The story id.
       */
      id: string;
      position: {
        value: {
          chapterIndex: number;
          offsetRatio: number;
          overallPercent: number;
          deviceId: string;
        };
        updatedAt: number;
      };
      /** @description The latest override that the sender knows, or 0. */
      overriddenAt: number;
    };
    HighlightRecord: {
      /** @constant */
      type: 'highlight';
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      storyId: string;
      createdAt: number;
      anchor: {
        value: {
          chapterIndex: number;
          quote: string;
          prefix: string;
          suffix: string;
        };
        updatedAt: number;
      };
      color: {
        /** @enum {string} */
        value: 'yellow' | 'green' | 'blue' | 'pink';
        updatedAt: number;
      };
      isDeleted: {
        /** @constant */
        value: false;
        updatedAt: number;
      };
    };
    NoteRecord: {
      /** @constant */
      type: 'note';
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      storyId: string;
      isConflictCopy: boolean;
      target: {
        value: {
          /** @enum {string} */
          scope: 'story' | 'chapter' | 'highlight';
          chapterIndex: number | null;
          highlightId: string | null;
        };
        updatedAt: number;
      };
      body: {
        value: string;
        updatedAt: number;
      };
      isDeleted: {
        /** @constant */
        value: false;
        updatedAt: number;
      };
      /**
       * Format: uuid
       * @description Identifies the text of `body`.
       */
      revision: string;
    };
    PersonalTagRecord: {
      /** @constant */
      type: 'personalTag';
      /** Format: uuid */
      id: string;
      name: {
        value: string;
        updatedAt: number;
      };
      isDeleted: {
        /** @constant */
        value: false;
        updatedAt: number;
      };
    };
    StoryTagRecord: {
      /** @constant */
      type: 'storyTag';
      id: string;
      /** Format: uuid */
      storyId: string;
      /** Format: uuid */
      personalTagId: string;
      isDeleted: {
        /** @constant */
        value: false;
        updatedAt: number;
      };
    };
    SessionRecord: {
      /** @constant */
      type: 'session';
      /** Format: uuid */
      id: string;
      /** Format: uuid */
      storyId: string;
      session: {
        value: {
          startedAt: number;
          endedAt: number;
          wordsRead: number;
        };
        updatedAt: number;
      };
    };
    Tombstone: {
      /** @constant */
      type: 'tombstone';
      /** @enum {string} */
      recordType: 'story' | 'highlight' | 'note' | 'personalTag' | 'storyTag';
      id: string;
      /** @description `null` for a personal tag. */
      storyId: string | null;
      updatedAt: number;
      /**
       * Format: uuid
       * @description The `revision` whose `body` the sender last applied.
       */
      baseRevision?: string;
      /** @description Keeps a story that has changes after this cursor. */
      since?: number;
      /**
       * Format: uuid
       * @description The new id of a renamed or merged personal tag.
       */
      replacedBy?: string;
    };
    SyncRecord:
      | components['schemas']['StoryRecord']
      | components['schemas']['HighlightRecord']
      | components['schemas']['NoteRecord']
      | components['schemas']['ProgressRecord']
      | components['schemas']['PersonalTagRecord']
      | components['schemas']['StoryTagRecord']
      | components['schemas']['SessionRecord']
      | components['schemas']['Tombstone'];
    Rejection: {
      /** @description The index in `changes`. */
      index: number;
      storyId: string | null;
      /** @enum {string} */
      reason: 'limit_reached' | 'account_full' | 'story_deleted' | 'story_changed' | 'incomplete';
    };
    PushResult: {
      records: components['schemas']['SyncRecord'][];
      rejections: components['schemas']['Rejection'][];
      previousCursor: number;
      cursor: number;
    };
    PullPage: {
      records: components['schemas']['SyncRecord'][];
      cursor: number;
      hasMore: boolean;
    };
  };
  responses: never;
  parameters: never;
  requestBodies: never;
  headers: never;
  pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
  checkHealth: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Default Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            /** @enum {string} */
            status: 'ok';
          };
        };
      };
      /** @description Default Response */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
    };
  };
  requestCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: email */
          email: string;
        };
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Default Response */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
    };
  };
  verifyCode: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** Format: email */
          email: string;
          code: string;
        };
      };
    };
    responses: {
      /** @description Default Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TokenReply'];
        };
      };
      /** @description Default Response */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
    };
  };
  refreshSession: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          refreshToken: string;
        };
      };
    };
    responses: {
      /** @description Default Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['TokenReply'];
        };
      };
      /** @description Default Response */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
    };
  };
  signOut: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          refreshToken: string;
        };
      };
    };
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Default Response */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
    };
  };
  getAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Default Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AccountDetails'];
        };
      };
      /** @description Default Response */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
    };
  };
  deleteAccount: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Default Response */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
    };
  };
  pullChanges: {
    parameters: {
      query?: {
        since?: number;
        limit?: number;
        /** @description `stories`: stories and progress only. */
        scope?: 'all' | 'stories';
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Default Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PullPage'];
        };
      };
      /** @description Default Response */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
    };
  };
  pushChanges: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': {
          /** @description Random, and new at each sign-in. */
          clientId: string;
          changes: components['schemas']['SyncChangeInput'][];
        };
      };
    };
    responses: {
      /** @description Default Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['PushResult'];
        };
      };
      /** @description Default Response */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description The free limit refused a story. The rest of the batch is stored. */
      403: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': {
            records: components['schemas']['SyncRecord'][];
            rejections: components['schemas']['Rejection'][];
            previousCursor: number;
            cursor: number;
            /** @enum {string} */
            error: 'limit_reached';
            message: string;
          };
        };
      };
      /** @description Default Response */
      413: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
    };
  };
  deleteStory: {
    parameters: {
      query?: {
        clientId?: string;
        updatedAt?: number;
        /** @description Refuses with 409 if the story has changes after this cursor. */
        since?: number;
      };
      header?: never;
      path: {
        id: string;
      };
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description No content */
      204: {
        headers: {
          [name: string]: unknown;
        };
        content?: never;
      };
      /** @description Default Response */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
    };
  };
  getStats: {
    parameters: {
      query?: {
        /** @description The last 7, 30 or 365 days, including today. */
        range?: 'week' | 'month' | 'year';
        timeZone?: string;
      };
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody?: never;
    responses: {
      /** @description Default Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['Stats'];
        };
      };
      /** @description Default Response */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      402: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
    };
  };
  submitReceipt: {
    parameters: {
      query?: never;
      header?: never;
      path?: never;
      cookie?: never;
    };
    requestBody: {
      content: {
        'application/json': components['schemas']['ReceiptInput'];
      };
    };
    responses: {
      /** @description Default Response */
      200: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['AccountDetails'];
        };
      };
      /** @description Default Response */
      400: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      401: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      409: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      422: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      429: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
      /** @description Default Response */
      503: {
        headers: {
          [name: string]: unknown;
        };
        content: {
          'application/json': components['schemas']['ErrorReply'];
        };
      };
    };
  };
}
