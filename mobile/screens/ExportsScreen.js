import { DEFAULT_REPORTING_PERIOD, getPeriodDates } from '@rondalog/domain/periods.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ExportActions } from '../components/export/ExportActions.js';
import { ExportFields } from '../components/export/ExportFields.js';
import { ExportStatus } from '../components/export/ExportStatus.js';
import { SyncChip } from '../components/syncStatus/SyncChip.js';
import { Screen } from '../components/ui/Screen.js';
import { useTeamToday } from '../hooks/clock.js';
import { useExport } from '../hooks/exports.js';
import { useSites } from '../hooks/locations.js';
import { layout } from '../styles/layout.js';

const DEFAULT_FIELDS = { exportType: 'workbook', siteId: null, period: DEFAULT_REPORTING_PERIOD };

export function ExportsScreen() {
  const { t, i18n } = useTranslation();
  const [fields, setFields] = useState(DEFAULT_FIELDS);
  const sites = useSites().data ?? [];
  const dates = getPeriodDates(fields.period, useTeamToday());
  const exportJob = useExport();
  const hasStatus = exportJob.isPending || exportJob.isError || Boolean(exportJob.data);

  function startExport() {
    const site = sites.find(({ id }) => id === fields.siteId);
    exportJob.mutate({
      exportType: fields.exportType,
      query: { ...dates, siteId: site?.id, language: i18n.language },
      siteName: site?.name,
    });
  }

  return (
    <Screen
      title={t('exports.title')}
      headerAccessory={<SyncChip />}
      footer={<ExportActions exportJob={exportJob} onStart={startExport} />}
    >
      {/* The key shows each state from its top, where the warnings are. */}
      <ScrollView
        key={exportJob.status}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.scrollContent}
      >
        {hasStatus ? (
          <ExportStatus exportJob={exportJob} />
        ) : (
          <ExportFields fields={fields} dates={dates} sites={sites} onChange={setFields} />
        )}
      </ScrollView>
    </Screen>
  );
}
