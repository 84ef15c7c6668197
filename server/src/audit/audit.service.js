import { Dependencies, Injectable } from '@nestjs/common';
import { canSeeAuditEvent } from '@rondalog/domain/sync/visibility.js';
import { EntityManager } from 'typeorm';

import { findRecordsByType } from '../sync/syncedTables.js';
import { findAuditEvents } from './auditEvents.js';

function listNamedIds(auditEvents) {
  const ids = auditEvents.flatMap(({ entityId, parentId }) => [entityId, parentId]);
  return Array.from(new Set(ids.filter(Boolean)));
}

@Injectable()
@Dependencies(EntityManager)
export class AuditService {
  constructor(manager) {
    this.manager = manager;
  }

  /** Returns the events of `entityId` and of its children that `user` may see, oldest first. */
  async listAuditEvents(user, entityId) {
    const scope = { manager: this.manager, teamId: user.teamId };
    const auditEvents = await findAuditEvents(scope, entityId);
    const ids = listNamedIds(auditEvents);
    const owners = await findRecordsByType(scope, { inspections: ids, findings: ids });
    return auditEvents.filter((auditEvent) => canSeeAuditEvent(user, auditEvent, owners));
  }
}
