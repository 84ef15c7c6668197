// Counts the dashboard's figures in the sheets of an English XLSX export, as a person with a
// spreadsheet would. It imports nothing, so it shares no code with the dashboard.

const SEVERITIES = ['Critical', 'High', 'Medium', 'Low'];
const AGE_LIMITS = [
  [0, 7],
  [8, 30],
  [31, 90],
  [91, Infinity],
];

function filterRows(rows, heading, value) {
  return rows.filter((row) => row[heading] === value);
}

function mapGroups(rows, getKey, summarizeRows) {
  const keys = [...new Set(rows.map(getKey))];
  return Object.fromEntries(
    keys.map((key) => [key, summarizeRows(rows.filter((row) => getKey(row) === key))]),
  );
}

export function countScore({ Answers }, { fromDate, toDate }) {
  const answers = filterRows(Answers, 'Voided', 'No').filter(
    ({ Completed }) => Completed >= fromDate && Completed.slice(0, 10) <= toDate,
  );
  const countAnswers = (value) => filterRows(answers, 'Answer', value).length;
  const compliantCount = countAnswers('Compliant');
  const noncompliantCount = countAnswers('Non-compliant');
  const scoredCount = compliantCount + noncompliantCount;
  const maxScore = noncompliantCount > 0 ? 99 : 100;
  return {
    score: scoredCount
      ? Math.min(maxScore, Math.round((100 * compliantCount) / scoredCount))
      : null,
    inspectionCount: new Set(answers.map((row) => row['Inspection ID'])).size,
    itemCount: answers.length,
    answeredCount: answers.length - countAnswers('Not answered'),
    compliantCount,
    noncompliantCount,
  };
}

/** Returns a row for each severity, the highest first, with a count for each age band. */
export function countUnclosedFindings({ Findings }) {
  return SEVERITIES.map((severity) => {
    const ages = filterRows(Findings, 'Severity', severity)
      .filter(({ Status }) => Status !== 'Closed')
      .map((row) => row['Age in days']);
    return AGE_LIMITS.map(([min, max]) => ages.filter((age) => age >= min && age <= max).length);
  });
}

export function countDaysToClose({ Findings }) {
  return SEVERITIES.map((severity) => {
    const rows = filterRows(filterRows(Findings, 'Closed in period', 'Yes'), 'Severity', severity);
    return {
      severity: severity.toLowerCase(),
      findingCount: rows.length,
      totalDays: rows.reduce((sum, row) => sum + row['Days to close'], 0),
    };
  });
}

/** The keys are the names in lower case. */
export function countOverduePlans({ Findings }) {
  return mapGroups(
    filterRows(Findings, 'Overdue', 'Yes'),
    ({ Responsible }) => (Responsible ?? '').toLowerCase(),
    (rows) => ({
      planCount: rows.length,
      oldestDueDate: rows.map((row) => row['Committed date']).sort()[0],
    }),
  );
}

/** Returns the first ten by count, and by id within a count. */
export function countFailedItems({ Answers }) {
  const itemsById = mapGroups(
    filterRows(filterRows(Answers, 'Voided', 'No'), 'Answer', 'Non-compliant'),
    (row) => row['Item ID'],
    (rows) => ({ itemId: rows[0]['Item ID'], text: rows[0].Item, failureCount: rows.length }),
  );
  return Object.keys(itemsById)
    .sort()
    .map((itemId) => itemsById[itemId])
    .sort((first, second) => second.failureCount - first.failureCount)
    .slice(0, 10);
}

export function countRounds({ Rounds }) {
  const countState = (state) => filterRows(Rounds, 'State', state).length;
  return { done: countState('Done'), missed: countState('Missed'), due: countState('Due') };
}
