import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import { canSeeInspection } from '@rondalog/domain/permissions.js';
import { EntityManager } from 'typeorm';

import { Inspection } from './inspection.entities.js';

@Injectable()
@Dependencies(EntityManager)
export class InspectionsService {
  constructor(manager) {
    this.manager = manager;
  }

  /** Throws the same 404 for an inspection that is missing, a draft, or hidden from `user`. */
  async getSignedContent(user, id) {
    const inspection = await this.manager.findOne(Inspection, {
      select: { inspectorId: true, signedContent: true },
      where: { teamId: user.teamId, id, status: 'completed' },
    });
    if (!inspection || !canSeeInspection(user, inspection)) {
      throw new NotFoundException('id: is not a completed inspection that the user may see');
    }
    return inspection.signedContent;
  }
}
