import { beforeEach, describe, expect, test } from 'vitest';

import { saveActionPlanFields } from '../../../mobile/operations/actionPlans.js';
import { CRITICAL_FIELDS } from '../../server/alerts.js';
import { addTeamFinding, syncPhones } from '../support/phones.js';

export function describeNotifications() {
  describe('after a restore of a backup that lacks a critical finding and its assignment', () => {
    let phone;

    beforeEach(async ({ server, team }) => {
      phone = await team.addPhone(team.inspector);
      const backup = await server.createBackup();
      const { findingId } = await addTeamFinding(phone, CRITICAL_FIELDS);
      const fields = { responsible: 'Ana Ruiz', responsibleUserId: team.colleague.id };
      await saveActionPlanFields(phone, { findingId, fields });
      await syncPhones(phone);
      await server.waitForDeliveries();
      await server.restoreBackup(backup);
    });

    test('their resend causes no second mail', async ({ server, team }) => {
      await syncPhones(phone);

      expect(await server.listRows(team, 'action_plans')).toHaveLength(1);
      expect(await server.takeMessages(team.supervisor)).toHaveLength(1);
      expect(await server.takeMessages(team.colleague)).toHaveLength(1);
    });

    test('a finding that the server never had is mailed', async ({ server, team }) => {
      await server.takeMessages(team.supervisor);
      await addTeamFinding(phone, { ...CRITICAL_FIELDS, description: 'Gas leak at the burner' });

      await syncPhones(phone);

      expect(await server.takeMessages(team.supervisor)).toMatchObject([
        {
          subject: 'Critical finding: Plant North · Boiler Room',
          text: expect.stringContaining('Gas leak at the burner'),
        },
      ]);
    });
  });
}
