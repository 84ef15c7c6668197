import { Dependencies, Injectable } from '@nestjs/common';
import { renderVerificationPage } from '@rondalog/domain/report/verificationPage.js';
import { Mutex } from 'async-mutex';
import { EntityManager } from 'typeorm';

// Several teams can have an inspection with one id, but not with one hash: the content names its
// inspector, whose id the server chose.
const SELECT_COMPLETION = `
  SELECT "signedContent", "receivedAt", "voidedAt"
  FROM inspections LEFT JOIN voids USING ("teamId", id)
  WHERE id = $1 AND "contentHash" = $2`;

@Injectable()
@Dependencies(EntityManager)
export class VerificationService {
  // With one page at a time, a burst takes one connection, and other requests run between its pages.
  #mutex = new Mutex();

  constructor(manager) {
    this.manager = manager;
  }

  /** Returns the HTML page of the completion with the `id` and `contentHash` of `link`, or null. */
  findPage(link) {
    return this.#mutex.runExclusive(() => this.#loadPage(link));
  }

  async #loadPage({ id, contentHash }) {
    const [row] = await this.manager.query(SELECT_COMPLETION, [id, contentHash]);
    if (!row) {
      return null;
    }
    return renderVerificationPage(JSON.parse(row.signedContent), {
      contentHash,
      receivedMs: row.receivedAt.getTime(),
      voidedAt: row.voidedAt,
    });
  }
}
