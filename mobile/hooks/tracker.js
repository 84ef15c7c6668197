// `filter` has the keys of DEFAULT_FINDING_FILTER, and `today` is YYYY-MM-DD.
import { useNavigation } from '@react-navigation/native';
import { MAX_FOLLOW_UP_FINDINGS } from '@rondalog/domain/report/followUp/limits.js';
import { useTranslation } from 'react-i18next';

import { useSession } from '../context/SessionContext.js';
import { getLocation } from '../database/locations.js';
import { listTrackedFindings } from '../database/trackedFindings.js';
import { getUser } from '../database/users.js';
import { formatFilterScope } from '../format/findings.js';
import { useOperation } from './mutations.js';
import { usePagedQuery } from './queries.js';

// One row more than fits, so that the follow-up refuses a longer list instead of truncating it.
const FOLLOW_UP_PAGE = { limit: MAX_FOLLOW_UP_FINDINGS + 1, offset: 0 };

function useLoadSelection(filter, today) {
  const { userId } = useSession();
  return async (database) => ({ user: await getUser(database, userId), filter, today });
}

export function useTrackedFindings(filter, today) {
  const loadSelection = useLoadSelection(filter, today);
  return usePagedQuery(['trackedFindings', filter, today], async (database, page) =>
    listTrackedFindings(database, await loadSelection(database), page),
  );
}

/** Opens the follow-up PDF of every finding that matches `filter`, loaded or not. */
export function useOpenFollowUp(filter, today) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const loadSelection = useLoadSelection(filter, today);
  return useOperation(async ({ database }) => {
    const selection = await loadSelection(database);
    const findings = await database.transact((transaction) =>
      listTrackedFindings(transaction, selection, FOLLOW_UP_PAGE),
    );
    const site = await getLocation(database, 'sites', filter.siteId);
    navigation.navigate('FollowUpReport', {
      findingIds: findings.map((finding) => finding.id),
      scope: formatFilterScope(t, { ...selection, site }),
    });
  });
}
